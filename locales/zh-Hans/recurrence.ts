import type { recurrence as english } from '../en/recurrence';

export const recurrence: typeof english = {};
