export interface ImportAdapters {}
