export interface CaptureAdapters {}
