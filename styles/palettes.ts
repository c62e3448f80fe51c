import type { Priority } from '@/types/card';

export const DAY_PALETTE = {
	background: '#000000',
	surface: '#2e2178',
	surfaceLow: '#15103a',
	text: '#ffffff',
	textMuted: '#b0a7f7',
	card: '#ffffff',
	cardTint: '#efecff',
	cardText: '#0c0920',
	cardTextMuted: '#5b4bd6',
	cardLayerMiddle: '#c9c2fb',
	cardLayerBottom: '#7566ea',
	actionPrimary: '#ffb01f',
	actionComplete: '#1fe08c',
	actionSchedule: '#4aa3ff',
	actionFocus: '#ff62a0',
	actionSnooze: '#b98aff',
	actionSplit: '#2fdde0',
	actionDelete: '#ff6a4d',
	priorityNone: '#c9c2fb',
	onAccent: '#000000',
};

export type Palette = typeof DAY_PALETTE;
export type ColorName = keyof Palette;

export const NIGHT_PALETTE: Palette = {
	background: '#000000',
	surface: '#16122e',
	surfaceLow: '#0c0a1c',
	text: '#c9c4de',
	textMuted: '#8e87b5',
	card: '#221d40',
	cardTint: '#302a56',
	cardText: '#d9d4ec',
	cardTextMuted: '#a199d6',
	cardLayerMiddle: '#191533',
	cardLayerBottom: '#110e24',
	actionPrimary: '#b98a35',
	actionComplete: '#3fa578',
	actionSchedule: '#5a8bc2',
	actionFocus: '#bf6688',
	actionSnooze: '#9279c2',
	actionSplit: '#459fa1',
	actionDelete: '#c26b59',
	priorityNone: '#8e87b5',
	onAccent: '#000000',
};

export const PRIORITY_COLORS: Record<Priority, ColorName> = {
	0: 'priorityNone',
	1: 'actionSplit',
	2: 'actionPrimary',
	3: 'actionFocus',
};

const FOREGROUND_COLORS: Partial<Record<ColorName, ColorName>> = {
	background: 'text',
	surface: 'text',
	surfaceLow: 'text',
	card: 'cardText',
	cardTint: 'cardTextMuted',
};

/** Returns the color for text on `fill`. */
export function getForegroundColor(fill: ColorName): ColorName {
	return FOREGROUND_COLORS[fill] ?? 'onAccent';
}
