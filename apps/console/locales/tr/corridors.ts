import type { corridors as english } from '../en/corridors';
import type { Translation } from '../translation';

export const corridors: Translation<typeof english> = {};
