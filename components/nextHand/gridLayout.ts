import { CARD_ASPECT_RATIO, SIZES, SPACING } from '@/styles/tokens';

const COLUMN_GAP = 10;
const ROW_GAP = SPACING.screenMargin;
const BUTTON_GAP = SPACING.groupGap;
const TILT_DEGREES = 2;
/** A narrow card is a little taller than a full one, to hold its title. */
const MIN_ASPECT_RATIO = 2 / 3;
/** By row count. Cards get shorter as rows are added, so that nine still fit on one screen. */
const MAX_CARD_HEIGHTS = [250, 146, 104];
const COMPACT_MAX_CARD_HEIGHTS = [160, 104, 104];

export interface SlotLayout {
	x: number;
	y: number;
	angle: number;
}

export interface GridLayout {
	width: number;
	height: number;
	cardWidth: number;
	cardHeight: number;
	/** The distance from the top of a slot to its Swap button. */
	buttonOffset: number;
	slots: SlotLayout[];
}

/** Lays out `cardCount` cards in centered rows of at most three, each row slightly fanned. */
export function calculateGridLayout(cardCount: number, width: number, isCompact: boolean): GridLayout {
	const rowCount = Math.ceil(cardCount / 3);
	const columnCount = Math.ceil(cardCount / rowCount);
	const columnWidth = (width - (columnCount - 1) * COLUMN_GAP) / columnCount;
	const maxHeight = (isCompact ? COMPACT_MAX_CARD_HEIGHTS : MAX_CARD_HEIGHTS).slice(0, rowCount).at(-1) ?? 0;
	const maxWidth = rowCount === 1 ? maxHeight * CARD_ASPECT_RATIO : columnWidth;
	const cardWidth = Math.floor(Math.min(columnWidth, maxWidth));
	const cardHeight = Math.round(Math.min(cardWidth / MIN_ASPECT_RATIO, maxHeight));
	const buttonOffset = cardHeight + BUTTON_GAP;
	const rowPitch = buttonOffset + SIZES.segment + ROW_GAP;

	const slots = Array.from({ length: cardCount }, (_, index): SlotLayout => {
		const rowIndex = Math.floor(index / columnCount);
		const rowLength = Math.min(columnCount, cardCount - rowIndex * columnCount);
		const offsetFromCenter = (index % columnCount) - (rowLength - 1) / 2;
		return {
			x: (width - cardWidth) / 2 + offsetFromCenter * (cardWidth + COLUMN_GAP),
			y: rowIndex * rowPitch,
			angle: offsetFromCenter * TILT_DEGREES,
		};
	});
	return { width, height: rowCount * rowPitch - ROW_GAP, cardWidth, cardHeight, buttonOffset, slots };
}
