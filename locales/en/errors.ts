export const errors = {
	writeFailed: 'Couldn’t save that. Nothing was changed.',
	readFailed: 'Couldn’t read your cards. Try again.',
	validation: {
		titleEmpty: 'A card needs a title.',
		titleTooLong: 'A title can have up to {{limit}} characters.',
		notesTooLong: 'Notes can have up to {{limit}} characters.',
		tooManySteps: 'A card can have up to {{limit}} steps.',
		tooManyLocations: 'Up to {{limit}} places can be active at once.',
		estimateOutOfRange: 'An estimate can be 1 to {{limit}} minutes.',
		dateInvalid: '{{value}} is not a date that a card can have.',
		ruleNeverMatches: 'That repeat has no dates.',
		settingOutOfRange: 'That setting can be {{minimum}} to {{maximum}}.',
		personEmpty: 'Type a name first.',
		handClosed: 'Closed until morning. No new cards tonight.',
	},
};
