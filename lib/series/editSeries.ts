import { shiftDeadline } from '@/lib/cards/deadline';
import { saveSteps, touchCard } from '@/lib/cards/writeCard';
import { countDaysBetween } from '@/lib/dates/localDate';
import type { Draft } from '@/lib/tables/Draft';
import type { Card, CustomizableField } from '@/types/card';

import type { Series } from './listSeries';
import { copySteps, getAnchorDate } from './virtualOccurrences';

/** A step that `target` already has under the same text keeps its check. */
function copySourceSteps(draft: Draft, source: Card, target: Card): void {
	const { steps } = draft.tables;
	const checkedTexts = new Set(steps.get(target.id)?.flatMap(step => (step.done ? [step.text] : [])));
	const copies = copySteps(steps.get(source.id) ?? [], target);
	saveSteps(
		draft,
		target.id,
		copies.map(step => ({ ...step, done: checkedTexts.has(step.text) })),
	);
}

/**
 * "All upcoming": copies the fields in `names` from the stored occurrence `source` to the template, and to each open
 * occurrence on which the user has not set them. A deadline keeps its offset from each occurrence's date.
 */
export function copyToSeries(draft: Draft, series: Series, source: Card, names: CustomizableField[]): void {
	const { rule, template, openOccurrences } = series;
	for (const target of [template, ...openOccurrences.filter(card => card.id !== source.id)]) {
		const copiedNames = names.filter(name => !target.customizedFields.includes(name));
		if (copiedNames.length === 0) continue;
		const changes: Partial<Card> = {};
		for (const name of copiedNames) {
			if (name === 'steps') {
				copySourceSteps(draft, source, target);
			} else if (name === 'dueAt') {
				const dayCount = countDaysBetween(getAnchorDate(source, rule), getAnchorDate(target, rule));
				Object.assign(changes, shiftDeadline(source, dayCount));
			} else {
				Object.assign(changes, { [name]: source[name] });
			}
		}
		touchCard(draft, target, target.plannedDate === null ? { ...changes, plannedTime: null } : changes);
	}
}
