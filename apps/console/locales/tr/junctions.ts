import type { junctions as english } from '../en/junctions';
import type { Translation } from '../translation';

export const junctions: Translation<typeof english> = {};
