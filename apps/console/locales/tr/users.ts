import type { users as english } from '../en/users';
import type { Translation } from '../translation';

export const users: Translation<typeof english> = {};
