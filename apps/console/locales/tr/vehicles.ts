import type { vehicles as english } from '../en/vehicles';
import type { Translation } from '../translation';

export const vehicles: Translation<typeof english> = {};
