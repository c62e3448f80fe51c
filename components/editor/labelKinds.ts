export const LABEL_KINDS = {
	tags: { prefix: '#', icon: 'hashtag', color: 'actionSnooze' },
	people: { prefix: '@', icon: 'user', color: 'actionSplit' },
} as const;

export type LabelKind = keyof typeof LABEL_KINDS;
