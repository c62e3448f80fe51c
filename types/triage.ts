/** In the reading order of the four boxes. */
export const TRIAGE_ACTIONS = ['doNow', 'schedule', 'delegate', 'burn'] as const;
export type TriageAction = (typeof TRIAGE_ACTIONS)[number];
