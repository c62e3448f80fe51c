export interface FocusAdapters {}
