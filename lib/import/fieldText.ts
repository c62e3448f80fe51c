import type { LocalDate, LocalTime } from '@/types/dates';

import type { ImportedStep } from './importedTask';

const STEP_LINE_PATTERN = /^(?:[-*•] +)?(?:\[([ xX]?)\])?(.*)$/s;

/** Returns `2027-01-13 10:00` or `2027-01-13`, the form that files and notes use. Without a date it is empty. */
export function formatWallClock(date: LocalDate | null, time: LocalTime | null): string {
	if (date === null) return '';
	return time === null ? date : `${date} ${time}`;
}

/** Returns one line per step: `[x] text` when it is done, otherwise `[ ] text`. */
export function formatSteps(steps: readonly ImportedStep[]): string {
	return steps.map(({ text, done }) => `[${done ? 'x' : ' '}] ${text.replace(/[\r\n]+/g, ' ')}`).join('\n');
}

/** Reads the output of `formatSteps`. A line may also start with a bullet, and a line without a box is open. */
export function parseSteps(text: string): ImportedStep[] {
	if (text === '') return [];
	return text.split('\n').map(line => {
		const [, mark = '', stepText = ''] = STEP_LINE_PATTERN.exec(line.trim()) ?? [];
		return { text: stepText.trim(), done: mark.toLowerCase() === 'x' };
	});
}
