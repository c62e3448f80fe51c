export const recurrence = {};
