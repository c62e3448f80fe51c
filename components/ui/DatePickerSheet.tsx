import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getIsoWeekday } from '@/lib/dates/localDate';
import { getDayOfMonth } from '@/lib/dates/localMonth';
import { type DateShortcut, listDateShortcuts } from '@/lib/format/dateShortcuts';
import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';
import type { LocalDate, LocalTime } from '@/types/dates';

import { Icon } from './Icon';
import { MonthPicker } from './MonthPicker';
import { Note } from './Note';
import { PickerSheet, type PickerSheetOptions } from './PickerSheet';
import { Row } from './Row';
import { SegmentButton } from './Segment';
import { SegmentBar } from './SegmentBar';
import { Text } from './Text';
import { TimeWheelSheet } from './TimeWheelSheet';

const DEFAULT_TIME = '09:00';
const SHORTCUT_LABEL_KEYS = {
	today: 'common.today',
	tomorrow: 'common.tomorrow',
	weekend: 'common.picker.weekend',
	nextWeek: 'common.picker.nextWeek',
} as const;

interface DateShortcutBarProps {
	minimumDate?: LocalDate;
	color: ColorName;
	/** A shortcut applies without a confirmation, so one whose date has a remark is flagged beforehand. */
	getNote: (date: LocalDate) => string | null;
	/** False while the sheet itself shows a remark. */
	isNoteShown: boolean;
	onSelect: (date: LocalDate) => void;
}

function DateShortcutBar({ minimumDate, color, getNote, isNoteShown, onSelect }: DateShortcutBarProps) {
	const t = useTranslator();
	const { isCompact } = useTheme();
	const { today, formatDate, formatWeekdayName } = useFormatter();
	const shortcuts = listDateShortcuts(today, minimumDate).map(shortcut => ({
		...shortcut,
		note: getNote(shortcut.date),
	}));
	const firstNote = shortcuts.find(shortcut => shortcut.note !== null)?.note;
	if (shortcuts.length === 0) return null;

	// A weekday alone would not say which weekend or week is meant.
	function describeDate(name: DateShortcut['name'], date: LocalDate): string {
		const weekday = formatWeekdayName(getIsoWeekday(date));
		if (name === 'today' || name === 'tomorrow') return weekday;
		return t('deck.dayHeading', { weekday, day: getDayOfMonth(date) });
	}

	return (
		<>
			<SegmentBar style={styles.bar}>
				{shortcuts.map(({ name, date, note }) => (
					<SegmentButton
						key={name}
						label={t(SHORTCUT_LABEL_KEYS[name])}
						aria-valuetext={[formatDate(date), note].filter(Boolean).join(', ')}
						fill="surface"
						onPress={() => onSelect(date)}
						style={styles.shortcut}
					>
						<Text variant="label" size={isCompact ? 14 : 16} color={color}>
							{t(SHORTCUT_LABEL_KEYS[name])}
						</Text>
						<View style={styles.date}>
							{note !== null && <Icon name="flag" size={10} color="actionPrimary" />}
							<Text variant="caption" size={12} color="textMuted" maxFontSizeMultiplier={1.1}>
								{describeDate(name, date)}
							</Text>
						</View>
					</SegmentButton>
				))}
			</SegmentBar>
			{isNoteShown && firstNote ? (
				<View style={styles.note}>
					<Note icon="flag" color="actionPrimary">
						{firstNote}
					</Note>
				</View>
			) : null}
		</>
	);
}

interface DatePickerSheetProps extends PickerSheetOptions {
	/** Null selects today, or `minimumDate` if that is later. */
	initialDate?: LocalDate | null;
	initialTime?: LocalTime | null;
	/** Adds a row for an optional time. */
	hasTime?: boolean;
	minimumDate?: LocalDate;
	/** Returns a remark on the current selection. */
	getNote?: (date: LocalDate, time: LocalTime | null) => string | null;
	/** Receives the selected date as text, such as "Thu 21 Jan". */
	getConfirmLabel?: (dateText: string) => string;
	/** Shown above the shortcuts. */
	leading?: ReactNode;
	/** A shortcut calls it at once; a date in the grid needs the confirm button. */
	onConfirm: (date: LocalDate, time: LocalTime | null) => void;
}

export function DatePickerSheet(props: DatePickerSheetProps) {
	const { initialDate, initialTime = null, hasTime, minimumDate, getNote, getConfirmLabel, ...rest } = props;
	const { color = 'actionSchedule', leading, onConfirm, ...options } = rest;
	const t = useTranslator();
	const { today, formatDate, formatTime } = useFormatter();
	const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);
	const [pickedMonth, setPickedMonth] = useState<LocalDate | null>(null);
	const [time, setTime] = useState(initialTime);
	const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

	// Derived on each render, because `today` and `minimumDate` advance while the sheet is open at midnight.
	const preferredDate = pickedDate ?? initialDate ?? today;
	const date = minimumDate && minimumDate > preferredDate ? minimumDate : preferredDate;
	const note = getNote?.(date, time);

	function selectTime(nextTime: LocalTime | null) {
		setTime(nextTime);
		setIsTimeSheetOpen(false);
	}

	return (
		<>
			<PickerSheet
				isScrollable
				note={note}
				color={color}
				confirmLabel={getConfirmLabel?.(formatDate(date)) ?? t('common.picker.setTo', { date: formatDate(date) })}
				onConfirm={() => onConfirm(date, time)}
				{...options}
			>
				{leading}
				<DateShortcutBar
					minimumDate={minimumDate}
					color={color}
					getNote={shortcutDate => getNote?.(shortcutDate, time) ?? null}
					isNoteShown={!note}
					onSelect={shortcutDate => onConfirm(shortcutDate, time)}
				/>
				<MonthPicker
					month={pickedMonth ?? date}
					selectedDate={date}
					minimumDate={minimumDate}
					color={color}
					onChangeMonth={setPickedMonth}
					onSelect={setPickedDate}
				/>
				{hasTime && (
					<Row
						icon="clock"
						fill="surface"
						label={t('common.picker.time')}
						value={time === null ? t('common.picker.anyTime') : formatTime(time)}
						onPress={() => setIsTimeSheetOpen(true)}
					/>
				)}
			</PickerSheet>
			{isTimeSheetOpen && (
				<TimeWheelSheet
					title={t('common.picker.time')}
					color={color}
					initialTime={time ?? DEFAULT_TIME}
					onConfirm={selectTime}
					onClear={time === null ? undefined : () => selectTime(null)}
					onClose={() => setIsTimeSheetOpen(false)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	bar: { flexWrap: 'wrap' },
	shortcut: { flexBasis: 'auto', flexDirection: 'column', gap: 0, paddingVertical: SPACING.segmentGap },
	date: { flexDirection: 'row', alignItems: 'center', gap: SPACING.segmentGap },
	note: { paddingHorizontal: SPACING.groupGap },
});
