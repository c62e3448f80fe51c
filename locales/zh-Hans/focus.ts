import type { focus as english } from '../en/focus';

export const focus: typeof english = {};
