export const widget = {
	appName: 'Handful',
	cardsLeft: '{{count}} left',
	newDay: { firstLine: 'Tap to', secondLine: 'deal' },
	empty: { firstLine: 'Hand', secondLine: 'empty' },
	allDone: { firstLine: 'All', secondLine: 'done' },
	closed: { firstLine: 'Closed', secondLine: 'for today' },
};
