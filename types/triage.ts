/** The four boxes into which a card is dragged. */
export type TriageBoxAction = 'doNow' | 'schedule' | 'delegate' | 'burn';
export type TriageAction = TriageBoxAction | 'keep' | 'complete';

/** Which cards triage takes: the stale ones, or catch-up's missed plans. */
export type TriageSource = 'stale' | 'missedPlans';
