export interface CalendarAdapters {}
