import type { publication as english } from '../en/publication';
import type { Translation } from '../translation';

export const publication: Translation<typeof english> = {};
