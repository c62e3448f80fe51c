import type { HomeWidget } from '@/types/adapters/focus';

/** Implemented in handWidget.ios.tsx and handWidget.android.tsx. */
export const homeWidget: HomeWidget;
