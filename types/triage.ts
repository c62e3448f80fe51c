export type TriageAction = 'doNow' | 'schedule' | 'delegate' | 'burn';
