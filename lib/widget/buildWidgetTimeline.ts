import { WIDGET_URL } from '@/config/focus';
import { MAX_CLOSING_TIME } from '@/config/limits';
import { addDays, listDates } from '@/lib/dates/localDate';
import { isClosedAt, toEpochMs } from '@/lib/dates/localTime';
import { listDealtCards, summarizeHand } from '@/lib/deal/hand';
import { listUndealtTodayCards } from '@/lib/deal/undealtCards';
import type { Formatter } from '@/lib/format/createFormatter';
import { i18n } from '@/locales/i18n';
import { DAY_PALETTE, NIGHT_PALETTE, type Palette, PRIORITY_COLORS } from '@/styles/palettes';
import type { Card } from '@/types/card';
import type { LocalDate, LocalTime, Moment } from '@/types/dates';
import type { Settings } from '@/types/settings';
import type { Tables } from '@/types/tables';
import type { WidgetContent, WidgetEntry, WidgetTimeline } from '@/types/widget';

/** The days after today that have dated entries. One undated entry follows them. */
const DATED_DAY_COUNT = 7;

/** What the widget shows of a date's hand. */
export interface WidgetHand {
	isDealt: boolean;
	topCard: Card | undefined;
	openCount: number;
	/** True when every card dealt on the date is done and no commitment remains outside the hand. */
	isAllDone: boolean;
}

const UNDEALT_HAND: WidgetHand = { isDealt: false, topCard: undefined, openCount: 0, isAllDone: false };

export function getWidgetHand(tables: Tables, today: LocalDate): WidgetHand {
	const { isDealt, openCards, doneCards } = summarizeHand(tables, today);
	const isAllDone =
		openCards.length === 0 &&
		doneCards.length > 0 &&
		listDealtCards(tables, today).every(card => card.status !== 'open') &&
		listUndealtTodayCards(tables, today).length === 0;
	return { isDealt, topCard: openCards[0], openCount: openCards.length, isAllDone };
}

type MessageName = 'newDay' | 'empty' | 'allDone' | 'closed';

function selectMessage(hand: WidgetHand, isClosed: boolean): MessageName {
	if (isClosed) return 'closed';
	if (!hand.isDealt) return 'newDay';
	return hand.isAllDone ? 'allDone' : 'empty';
}

function buildMessageContent(name: MessageName, palette: Palette, dateLabel: string): WidgetContent {
	return {
		kind: 'message',
		url: WIDGET_URL,
		dateLabel,
		firstLine: i18n.t(`widget.${name}.firstLine`),
		secondLine: i18n.t(`widget.${name}.secondLine`),
		backgroundColor: palette.surface,
		textColor: palette.text,
		mutedColor: palette.textMuted,
		accentColor: name === 'allDone' ? palette.actionComplete : palette.actionPrimary,
	};
}

function buildCardContent(card: Card, openCount: number, palette: Palette, dateLabel: string): WidgetContent {
	return {
		kind: 'card',
		url: WIDGET_URL,
		dateLabel,
		title: card.title,
		countLabel: i18n.t('widget.cardsLeft', { count: openCount }),
		priority: card.priority,
		estimateLabel: String(card.estimateMin ?? ''),
		backgroundColor: palette.card,
		textColor: palette.cardText,
		mutedColor: palette.cardTextMuted,
		accentColor: palette[PRIORITY_COLORS[card.priority]],
		accentTextColor: palette.onAccent,
	};
}

function buildContent(hand: WidgetHand, isClosed: boolean, dateLabel: string): WidgetContent {
	const palette = isClosed ? NIGHT_PALETTE : DAY_PALETTE;
	if (hand.topCard) return buildCardContent(hand.topCard, hand.openCount, palette, dateLabel);
	return buildMessageContent(selectMessage(hand, isClosed), palette, dateLabel);
}

/** Returns content that is right on any date. */
export function buildUndatedContent(): WidgetContent {
	return buildMessageContent('newDay', DAY_PALETTE, i18n.t('widget.appName'));
}

function buildEntry(date: LocalDate, time: LocalTime, content: WidgetContent): WidgetEntry {
	return { startsAt: new Date(toEpochMs(date, time)).toISOString(), content };
}

/** Returns what the widget shows from `now` on if the app stays closed. No entry of a later date has a card. */
export function buildWidgetTimeline(
	hand: WidgetHand,
	settings: Settings,
	now: Moment,
	formatter: Formatter,
): WidgetTimeline {
	const { closingTime, dayStartTime } = settings;

	function listClosingEntries(date: LocalDate, dateHand: WidgetHand): WidgetEntry[] {
		if (closingTime === MAX_CLOSING_TIME) return [];
		return [buildEntry(date, closingTime, buildContent(dateHand, true, formatter.formatDate(date)))];
	}

	const isClosed = isClosedAt(now.time, settings);
	const lastDate = addDays(now.planningDate, DATED_DAY_COUNT);
	return [
		{ startsAt: now.instant, content: buildContent(hand, isClosed, formatter.formatDate(now.planningDate)) },
		...(isClosed ? [] : listClosingEntries(now.planningDate, hand)),
		...listDates(addDays(now.planningDate, 1), lastDate).flatMap(date => [
			buildEntry(date, dayStartTime, buildContent(UNDEALT_HAND, false, formatter.formatDate(date))),
			...listClosingEntries(date, UNDEALT_HAND),
		]),
		buildEntry(addDays(lastDate, 1), dayStartTime, buildUndatedContent()),
	];
}
