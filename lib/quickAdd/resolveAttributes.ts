import { MAX_ESTIMATE_MIN } from '@/config/limits';

import type { Phrase } from './phrase';
import { isInPosition } from './position';
import type { Resolution } from './resolveSchedule';

/** Resolves tags, people, priority and estimate. A second priority or estimate stays in the title. */
export function resolveAttributes(maskedText: string, phrases: Phrase[]): Resolution {
	const resolution: Resolution = { fields: {}, tokens: [], spans: [] };
	const { fields, tokens, spans } = resolution;

	for (const phrase of phrases) {
		if (phrase.kind === 'tag' || phrase.kind === 'person') {
			const names = (fields[phrase.kind === 'tag' ? 'tags' : 'people'] ??= []);
			if (!names.some(name => name.toLowerCase() === phrase.name.toLowerCase())) {
				names.push(phrase.name);
				tokens.push({ kind: phrase.kind, name: phrase.name, phrases: [phrase.text] });
			}
			spans.push(phrase);
		} else if (phrase.kind === 'priority' && fields.priority === undefined) {
			fields.priority = phrase.priority;
			tokens.push({ kind: 'priority', phrases: [phrase.text] });
			spans.push(phrase);
		} else if (phrase.kind === 'estimate' && fields.estimateMin === undefined) {
			if (phrase.minutes < 1 || phrase.minutes >= MAX_ESTIMATE_MIN || !isInPosition(maskedText, phrase)) continue;
			fields.estimateMin = phrase.minutes;
			tokens.push({ kind: 'estimate', phrases: [phrase.text] });
			spans.push(phrase);
		}
	}
	return resolution;
}
