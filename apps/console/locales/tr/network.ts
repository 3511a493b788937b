import type { network as english } from '../en/network';
import type { Translation } from '../translation';

export const network: Translation<typeof english> = {};
