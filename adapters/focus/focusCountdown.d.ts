import type { FocusCountdown } from '@/types/adapters/focus';

/** Implemented in focusCountdown.ios.ts and focusCountdown.android.ts. */
export const focusCountdown: FocusCountdown;
