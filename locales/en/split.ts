export const split = {
	title: 'Split into steps',
	preview: 'Cut from the title and notes. Edit freely.',
	nothingToCut: 'There is nothing to cut, so type the steps yourself.',
	removeStep: 'Remove step {{number}}',
	placeholder: 'A small first move',
	confirm_one: 'Add {{count}} step',
	confirm_other: 'Add {{count}} steps',
	confirmEmpty: 'Add steps',
	needsStep: 'Type a step first.',
	discardTitle: 'Discard these steps?',
};
