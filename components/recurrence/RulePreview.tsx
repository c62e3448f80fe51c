import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcements';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getDueDate } from '@/lib/cards/deadline';
import { getIsoWeekday } from '@/lib/dates/localDate';
import { getDayOfMonth, getMonthNumber, getYear } from '@/lib/dates/localMonth';
import type { DeadlinePreview } from '@/lib/editor/previewDeadline';
import { describeRule } from '@/lib/recurrence/describeRule';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

function DateCard({ date }: { date: LocalDate }) {
	const { colors, isCompact } = useTheme();
	const { today, formatLongDate, formatMonthName, formatMonthYear, formatWeekdayName } = useFormatter();
	const isThisYear = getYear(date) === getYear(today);
	return (
		<View
			accessible
			role="listitem"
			aria-label={formatLongDate(date)}
			style={[styles.card, { borderColor: colors.textMuted }, isCompact && styles.compactCard]}
		>
			<View style={styles.dayRow}>
				<Text variant="action" size={isCompact ? 19 : 26} maxFontSizeMultiplier={1}>
					{getDayOfMonth(date)}
				</Text>
				<Text variant="labelTiny" color="textMuted" maxFontSizeMultiplier={1}>
					{formatWeekdayName(getIsoWeekday(date))}
				</Text>
			</View>
			<Text
				variant="label"
				size={isCompact ? 11 : 13}
				color="textMuted"
				numberOfLines={1}
				maxFontSizeMultiplier={1}
				adjustsFontSizeToFit
			>
				{isThisYear ? formatMonthName(getMonthNumber(date), 'short') : formatMonthYear(date, 'short')}
			</Text>
		</View>
	);
}

function DeadlineNote({ deadline }: { deadline: DeadlinePreview }) {
	const t = useTranslator();
	const { formatDate } = useFormatter();
	const dueDate = getDueDate(deadline);
	if (dueDate === null || deadline.plannedDate === null) return null;
	const dates = { planned: formatDate(deadline.plannedDate), due: formatDate(dueDate) };
	return (
		<Note icon="flag" color={deadline.isMoved ? 'actionPrimary' : 'textMuted'}>
			{t(deadline.isMoved ? 'recurrence.builder.deadlineMoves' : 'recurrence.builder.nextDeadline', dates)}
		</Note>
	);
}

interface RulePreviewProps {
	pattern: RecurrencePattern;
	dates: LocalDate[];
	deadline: DeadlinePreview | null;
	/** Replaces the dates. */
	error: string | null;
}

export function RulePreview({ pattern, dates, deadline, error }: RulePreviewProps) {
	const t = useTranslator();
	const { colors, isCompact } = useTheme();
	const { locale } = useFormatter();
	const sentence = describeRule(pattern, locale);
	useAnnouncement(sentence);
	return (
		<View style={[styles.preview, { borderColor: colors.surface }]}>
			<Text variant="title" size={isCompact ? 17 : 24} numberOfLines={3} style={styles.sentence}>
				{sentence}
			</Text>
			{error ? (
				<Note icon="triangle-exclamation" color="actionDelete">
					{error}
				</Note>
			) : (
				<View role="list" aria-label={t('recurrence.builder.nextDates')} style={styles.dates}>
					{dates.map(date => (
						<DateCard key={date} date={date} />
					))}
				</View>
			)}
			{deadline && <DeadlineNote deadline={deadline} />}
		</View>
	);
}

const styles = StyleSheet.create({
	preview: {
		gap: SPACING.groupGap,
		paddingTop: SPACING.groupGap,
		paddingBottom: SPACING.segmentGap,
		borderTopWidth: 1,
	},
	sentence: { paddingHorizontal: SPACING.segmentGap },
	dates: { flexDirection: 'row', gap: SPACING.segmentGap },
	card: { ...SHAPES.card, width: '24%', padding: SPACING.groupGap, borderWidth: 1, borderStyle: 'dashed' },
	compactCard: { paddingVertical: SPACING.rowGap, paddingHorizontal: SPACING.segmentGap },
	dayRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.segmentGap },
});
