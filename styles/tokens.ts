export const SPACING = {
	/** Between the rows of a list. */
	rowGap: 2,
	/** Between the segments of a bar. */
	segmentGap: 4,
	/** Between bars and groups. */
	groupGap: 8,
	screenMargin: 12,
	/** Inside a segment, a row or a card. */
	inset: 16,
	section: 24,
} as const;

export const SIZES = {
	touchTarget: 44,
	segment: 44,
	row: 48,
	action: 56,
	iconButton: 52,
	outline: 3,
} as const;

export const RADII = { segment: 2, card: 8, chip: 14, outer: 24 } as const;

export const OPACITY = { pressed: 0.6, disabled: 0.4, scrim: 0.7 } as const;

export const DURATIONS_MS = { fast: 150, normal: 250 } as const;

/** A tap that starts within `timeoutMs` and `radius` points of the previous one is the second half of a double tap. */
export const DOUBLE_TAP = { timeoutMs: 350, radius: 30 } as const;

/** Width divided by height. */
export const CARD_ASPECT_RATIO = 5 / 7;

/** Windows narrower than this use the compact type sizes. */
export const COMPACT_WIDTH = 360;
