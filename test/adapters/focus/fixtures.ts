import { isValidElement } from 'react';
import { jsx, jsxs } from 'react/jsx-runtime';

const colors = { backgroundColor: '#ffffff', textColor: '#000000', accentColor: '#ff62a0' };
const widgetFrame = { ...colors, url: 'handful:///', dateLabel: 'Wed 13 Jan', mutedColor: '#5b4bd6' };

export const cardContent = {
	...widgetFrame,
	kind: 'card',
	title: 'Review the catalogue',
	countLabel: '3 left',
	priority: 2,
	estimateLabel: '25',
	accentTextColor: '#000000',
};
export const messageContent = { ...widgetFrame, kind: 'message', firstLine: 'Tap to', secondLine: 'deal' };

export const END_DATE = new Date('2027-01-13T10:25:00Z');
export const runningCountdown = {
	...colors,
	url: 'handful://focus',
	title: 'Review the catalogue',
	label: 'Focus',
	statusText: 'Ends at 10:25',
	finishedLabel: 'Time is up',
	durationMs: 25 * 60_000,
	timer: { isPaused: false, endsAtMs: END_DATE.getTime() },
};
export const pausedCountdown = {
	...runningCountdown,
	label: 'Paused',
	statusText: 'Paused · 15:00 left',
	timer: { isPaused: true, remainingMs: 15 * 60_000, remainingText: '15:00' },
};

/** Compiles the source that Babel makes of a `'widget'` function. As on a phone, any name outside `scope` throws. */
export function compileLayout(source, scope) {
	const globals = { ...scope, _jsx: jsx, _jsxs: jsxs };
	return new Function(...Object.keys(globals), `return (${source});`)(...Object.values(globals));
}

export function listElements(node) {
	if (Array.isArray(node)) return node.flatMap(listElements);
	return isValidElement(node) ? [node, ...listElements(node.props.children)] : [];
}

export function listTexts(node) {
	return listElements(node)
		.map(element => element.props.children)
		.filter(children => typeof children === 'string');
}
