import { removeListMarker } from '@/lib/cards/normalizeCardFields';

import type { StepDraft } from './cardFormValues';

export function moveStep(steps: readonly StepDraft[], fromIndex: number, toIndex: number): StepDraft[] {
	const step = steps[fromIndex];
	return step ? steps.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, step) : [...steps];
}

/**
 * Sets the text of the step at `index`. Each further line of `text` becomes a new step; of the blank ones only the
 * last is kept, as the row to type in next.
 */
export function setStepText(
	steps: readonly StepDraft[],
	index: number,
	text: string,
	createId: () => string,
): StepDraft[] {
	const lines = text.split(/\r?\n/);
	const isPastedList = lines.filter(line => line.trim() !== '').length > 1;
	const [firstLine = '', ...otherLines] = isPastedList ? lines.map(removeListMarker) : lines;
	const newSteps = otherLines
		.filter((line, lineIndex) => line.trim() !== '' || lineIndex === otherLines.length - 1)
		.map(line => ({ id: createId(), text: line }));
	return steps.flatMap((step, stepIndex) => (stepIndex === index ? [{ ...step, text: firstLine }, ...newSteps] : step));
}

/** Returns the index at which the row at `fromIndex` lands after a vertical drag of `offset` points. */
export function findDropIndex(rowHeights: readonly number[], fromIndex: number, offset: number): number {
	'worklet';
	const direction = offset < 0 ? -1 : 1;
	let index = fromIndex;
	let remainingDistance = Math.abs(offset);
	for (;;) {
		const neighborHeight = rowHeights[index + direction];
		if (neighborHeight === undefined || remainingDistance <= neighborHeight / 2) return index;
		remainingDistance -= neighborHeight;
		index += direction;
	}
}
