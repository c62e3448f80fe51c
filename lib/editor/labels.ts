import { normalizeLabels } from '@/lib/cards/normalizeCardFields';

const MAX_SUGGESTION_COUNT = 12;
const LABEL_SEPARATOR_PATTERN = /[,，、]|\s[#＃@＠]/;

/** Returns `labels` plus those in `typedText`. One that is in `knownLabels` takes the letter case it has there. */
export function addTypedLabels(labels: readonly string[], typedText: string, knownLabels: readonly string[]): string[] {
	const typedLabels = normalizeLabels(typedText.split(LABEL_SEPARATOR_PATTERN)).map(
		label => knownLabels.find(knownLabel => knownLabel.toLowerCase() === label.toLowerCase()) ?? label,
	);
	return normalizeLabels([...labels, ...typedLabels]);
}

/** Returns the known labels that contain `typedText` and are not in `labels` yet. */
export function suggestLabels(knownLabels: readonly string[], labels: readonly string[], typedText: string): string[] {
	const [query = ''] = normalizeLabels([typedText.toLowerCase()]);
	const usedKeys = new Set(labels.map(label => label.toLowerCase()));
	return knownLabels
		.filter(label => label.toLowerCase().includes(query) && !usedKeys.has(label.toLowerCase()))
		.slice(0, MAX_SUGGESTION_COUNT);
}
