import { isTemplate } from '@/lib/cards/cardState';
import { getDueDate, getDueTime } from '@/lib/cards/deadline';
import { findLocationReminder, findRule, listSteps } from '@/lib/cards/findCard';
import { compareNullLast } from '@/lib/compare';
import { BUCKETS, groupDeckCards } from '@/lib/deck/groupDeckCards';
import { listSnoozedCards } from '@/lib/deck/listOpenCards';
import { formatWallClock } from '@/lib/import/fieldText';
import { describeRule } from '@/lib/recurrence/describeRule';
import { findSeries, getLeadDays, isPaused } from '@/lib/series/listSeries';
import { groupRows } from '@/lib/tables/groupRows';
import { i18n } from '@/locales/i18n';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { DisplayLocale } from '@/types/settings';
import type { Tables } from '@/types/tables';

interface Source {
	tables: Tables;
	today: LocalDate;
	locale: DisplayLocale;
}

/** Returns the deck by bucket, then the snoozed cards, then the done cards of `tables` by date. Burned cards are omitted. */
export function exportMarkdown(tables: Tables, today: LocalDate, locale: DisplayLocale): string {
	const t = i18n.getFixedT(locale.language);
	const source = { tables, today, locale };
	const buckets = groupDeckCards(tables, today);
	const formatSection = (title: string, blocks: string[]) => (blocks.length > 0 ? [`## ${title}`, ...blocks] : []);
	const formatOpenCards = (cards: Card[]) => (cards.length > 0 ? [formatList(source, cards)] : []);

	const blocks = [
		...BUCKETS.flatMap(bucket => formatSection(t(`backup.files.sections.${bucket}`), formatOpenCards(buckets[bucket]))),
		...formatSection(t('backup.files.sections.snoozed'), formatOpenCards(listSnoozedCards(tables, today))),
		...formatSection(
			t('backup.files.sections.done'),
			[...groupDoneCardsByDate(tables)].map(([date, cards]) => `### ${date}\n\n${formatList(source, cards)}`),
		),
	];
	const body = blocks.length > 0 ? blocks.join('\n\n') : t('backup.files.empty');
	return `# ${t('backup.files.title')}\n\n${t('backup.files.exportedAt', { date: today })}\n\n${body}\n`;
}

/** Latest first. */
function groupDoneCardsByDate(tables: Tables): Map<LocalDate | null, Card[]> {
	const doneCards = [...tables.cards.values()].filter(card => card.status === 'done' && !isTemplate(card));
	doneCards.sort((first, second) => compareNullLast(second.doneAt, first.doneAt));
	return groupRows(doneCards, card => card.doneDate);
}

function formatList(source: Source, cards: Card[]): string {
	return cards.map(card => formatCard(source, card)).join('\n');
}

function formatCard(source: Source, card: Card): string {
	const details = [...(card.status === 'open' ? listPlanDetails(source, card) : []), ...listLabels(card)].join(' · ');
	const noteLines = card.notes.trim() === '' ? [] : card.notes.trim().split(/\r\n?|\n/);
	return [
		formatChecklistItem(details ? `${card.title} — ${details}` : card.title, card.status === 'done'),
		// Two trailing spaces keep a line break.
		...noteLines.map(line => `  > ${escapeMarkdown(line)}  `),
		...listSteps(source.tables, source.today, card).map(step => `  ${formatChecklistItem(step.text, step.done)}`),
	].join('\n');
}

function formatChecklistItem(text: string, isChecked: boolean): string {
	return `- [${isChecked ? 'x' : ' '}] ${escapeMarkdown(text)}`;
}

function listLabels(card: Card): string[] {
	return [...card.tags.map(tag => `#${tag}`), ...card.people.map(person => `@${person}`)];
}

/** Dates are absolute, because the file is read on other days than `today`. */
function listPlanDetails({ tables, today, locale }: Source, card: Card): string[] {
	const t = i18n.getFixedT(locale.language);
	const { plannedDate, plannedTime, snoozeUntil, priority, estimateMin, delegatedTo } = card;
	const dueDate = getDueDate(card);
	const rule = findRule(tables, card);
	const series = findSeries(tables, today, card);
	const leadDays = series ? getLeadDays(series) : 0;
	const location = findLocationReminder(tables, today, card);
	const details = [
		priority > 0 && '!'.repeat(priority),
		plannedDate && t('backup.files.planned', { date: formatWallClock(plannedDate, plannedTime) }),
		dueDate && t('backup.files.due', { date: formatWallClock(dueDate, getDueTime(card)) }),
		snoozeUntil && snoozeUntil > today && t('backup.files.snoozedUntil', { date: snoozeUntil }),
		rule && describeRule(rule, locale),
		rule && isPaused(rule, today) && t('importing.markdown.pausedUntil', { date: rule.pausedUntil }),
		leadDays > 0 && t('importing.markdown.leadDays', { count: leadDays }),
		estimateMin && t('common.duration.minutes', { minutes: estimateMin }),
		location?.label && t('backup.files.location', { label: location.label }),
		delegatedTo && t('backup.files.waitingOn', { person: delegatedTo }),
	];
	return details.filter((detail): detail is string => Boolean(detail));
}

/** Characters that start inline markup or HTML. An underscore inside a word and a lone ampersand start none. */
const INLINE_MARKUP_PATTERN = /[\\`*[\]<>~|$]|&(?=#?\w+;)|(?<![a-z\d])_|_(?![a-z\d])/gi;
/** A marker that starts a heading, a list, a rule or a heading underline. */
const BLOCK_MARKER_PATTERN = /^(?:[#+=-]|\d+[.)](?=\s|$))/;

/** Returns `text` as one line of Markdown that renders as `text`, even at the start of a block. */
export function escapeMarkdown(text: string): string {
	return text
		.replace(/[\r\n]+/g, ' ')
		.trim()
		.replace(INLINE_MARKUP_PATTERN, '\\$&')
		.replace(BLOCK_MARKER_PATTERN, marker => `${marker.slice(0, -1)}\\${marker.slice(-1)}`);
}
