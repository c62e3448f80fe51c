/** ISO weekdays: 1 is Monday. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const WORKDAYS = [1, 2, 3, 4, 5];
