import { normalizeLabels, toLabelKey } from '@/lib/cards/normalizeCardFields';
import { isSameName } from '@/lib/labels/editLabels';

const MAX_SUGGESTION_COUNT = 12;
const LABEL_SEPARATOR_PATTERN = /[,，、]|\s[#＃@＠]/;

/** Returns `labels` plus those in `typedText`. One that is in `knownLabels` takes the letter case it has there. */
export function addTypedLabels(labels: readonly string[], typedText: string, knownLabels: readonly string[]): string[] {
	const typedLabels = normalizeLabels(typedText.split(LABEL_SEPARATOR_PATTERN)).map(
		label => knownLabels.find(knownLabel => isSameName(knownLabel, label)) ?? label,
	);
	return normalizeLabels([...labels, ...typedLabels]);
}

/** Returns the known labels that contain `typedText` and are not in `labels` yet. */
export function suggestLabels(knownLabels: readonly string[], labels: readonly string[], typedText: string): string[] {
	const [query = ''] = normalizeLabels([toLabelKey(typedText)]);
	const usedKeys = new Set(labels.map(toLabelKey));
	return knownLabels
		.filter(label => toLabelKey(label).includes(query) && !usedKeys.has(toLabelKey(label)))
		.slice(0, MAX_SUGGESTION_COUNT);
}
