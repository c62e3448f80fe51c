/** Usage: npx tsx scripts/drawIcons.ts. Draws the icons and the splash image into assets/. */
import { chromium } from '@playwright/test';
import path from 'node:path';

import { DAY_PALETTE } from '@/styles/palettes';
import { CHROMIUM_LAUNCH_OPTIONS } from '@/test/e2e/support/browserOptions';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets');
const ACCENT_COLORS = [DAY_PALETTE.actionSplit, DAY_PALETTE.actionPrimary, DAY_PALETTE.actionFocus];
const FAN_STEP_DEGREES = 17;

interface ImageSpec {
	fileName: string;
	sizePx: number;
	/** The side of the canvas, in units in which the fan is 244 wide. */
	viewSize: number;
	/** Absent for a transparent background. */
	background?: string;
	/** Android uses only the alpha channel of such an image. */
	isMonochrome?: boolean;
	/** The width of the gap between two cards. */
	gap?: number;
}

// An adaptive icon's content must lie within the central 66/108 of its canvas.
const IMAGES: ImageSpec[] = [
	{ fileName: 'icon.png', sizePx: 1024, viewSize: 304, background: DAY_PALETTE.surface },
	{ fileName: 'adaptive-icon.png', sizePx: 1024, viewSize: 460 },
	{ fileName: 'adaptive-icon-monochrome.png', sizePx: 1024, viewSize: 460, isMonochrome: true, gap: 7 },
	{ fileName: 'notification-icon.png', sizePx: 96, viewSize: 256, isMonochrome: true, gap: 12 },
	{ fileName: 'splash.png', sizePx: 1024, viewSize: 290 },
];

function getRotation(cardIndex: number): string {
	return `rotate(${(cardIndex - 1) * FAN_STEP_DEGREES} 0 240)`;
}

function drawCardShape(fill: string, margin = 0): string {
	const size = `width="${112 + 2 * margin}" height="${157 + 2 * margin}"`;
	return `<rect x="${-56 - margin}" y="${-margin}" ${size} rx="${8 + margin}" fill="${fill}"/>`;
}

function drawCardMarks(fill: string): string {
	return `<circle cx="-36" cy="21" r="7" fill="${fill}"/><path d="M56 101v48a8 8 0 0 1 -8 8h-48a56 56 0 0 1 56 -56z" fill="${fill}"/>`;
}

/** The mask cuts a transparent gap around the next card, which lies on top, and removes the corner above it. */
function drawCard(cardIndex: number, accentColor: string, { isMonochrome, gap = 3.5 }: ImageSpec): string {
	const isTopCard = cardIndex === ACCENT_COLORS.length - 1;
	const cutoutShapes = `${drawCardShape('#000', gap)}<rect x="-40" y="-20" width="96" height="40"/>`;
	const cutout = isTopCard ? '' : `<g transform="${getRotation(cardIndex + 1)}">${cutoutShapes}</g>`;
	const marks = isMonochrome ? '' : drawCardMarks(accentColor);
	return `
		<mask id="mask${cardIndex}"><rect x="-200" y="-100" width="400" height="400" fill="#fff"/>${cutout}</mask>
		<g mask="url(#mask${cardIndex})">
			<g transform="${getRotation(cardIndex)}">${drawCardShape(DAY_PALETTE.card)}${marks}</g>
		</g>`;
}

function drawPage(image: ImageSpec): string {
	const { viewSize, background = 'transparent' } = image;
	const viewBox = `${-viewSize / 2} ${86 - viewSize / 2} ${viewSize} ${viewSize}`;
	const cards = ACCENT_COLORS.map((accentColor, cardIndex) => drawCard(cardIndex, accentColor, image));
	return `<body style="margin: 0; background: ${background}"><svg display="block" viewBox="${viewBox}">${cards.join('')}</svg>`;
}

async function drawIcons(): Promise<void> {
	const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
	const page = await browser.newPage();
	for (const image of IMAGES) {
		await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
		await page.setContent(drawPage(image));
		await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, image.fileName), omitBackground: !image.background });
	}
	await browser.close();
}

void drawIcons();
