import type { ColorName } from '@/styles/palettes';

export interface HeatStyle {
	fill: ColorName;
	opacity: number;
	/** Has a contrast of at least 4.5 on the fill over the canvas, in both palettes. */
	textColor: ColorName;
}

const EMPTY_STYLE: HeatStyle = { fill: 'surfaceLow', opacity: 1, textColor: 'textMuted' };

const HEAT_STYLES: readonly HeatStyle[] = [
	EMPTY_STYLE,
	{ fill: 'actionComplete', opacity: 0.3, textColor: 'text' },
	{ fill: 'actionComplete', opacity: 0.52, textColor: 'text' },
	{ fill: 'actionComplete', opacity: 0.8, textColor: 'onAccent' },
	{ fill: 'actionComplete', opacity: 1, textColor: 'onAccent' },
];

export function getHeatStyle(heatLevel: number): HeatStyle {
	return HEAT_STYLES[heatLevel] ?? EMPTY_STYLE;
}
