import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { listDateShortcuts } from '@/lib/format/dateShortcuts';
import type { LocalDate, LocalTime } from '@/types/dates';

import { MonthPicker } from './MonthPicker';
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
	onConfirm: (date: LocalDate, time: LocalTime | null) => void;
}

export function DatePickerSheet(props: DatePickerSheetProps) {
	const { initialDate, initialTime = null, hasTime, minimumDate, getNote, getConfirmLabel, ...rest } = props;
	const { color = 'actionSchedule', onConfirm, ...options } = rest;
	const t = useTranslator();
	const { isCompact } = useTheme();
	const { today, formatDate, formatTime } = useFormatter();
	const preferredDate = initialDate ?? today;
	const [date, setDate] = useState(minimumDate && minimumDate > preferredDate ? minimumDate : preferredDate);
	const [month, setMonth] = useState(date);
	const [time, setTime] = useState(initialTime);
	const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

	function selectDate(nextDate: LocalDate) {
		setDate(nextDate);
		setMonth(nextDate);
	}

	function selectTime(nextTime: LocalTime | null) {
		setTime(nextTime);
		setIsTimeSheetOpen(false);
	}

	return (
		<>
			<PickerSheet
				isScrollable
				note={getNote?.(date, time)}
				color={color}
				confirmLabel={getConfirmLabel?.(formatDate(date)) ?? t('common.picker.setTo', { date: formatDate(date) })}
				onConfirm={() => onConfirm(date, time)}
				{...options}
			>
				<SegmentBar style={styles.shortcuts}>
					{listDateShortcuts(today, minimumDate).map(shortcut => (
						<SegmentButton
							key={shortcut.name}
							label={t(SHORTCUT_LABEL_KEYS[shortcut.name])}
							fill="surface"
							onPress={() => selectDate(shortcut.date)}
							style={styles.shortcut}
						>
							<Text variant="label" size={isCompact ? 14 : 16} color={shortcut.date === date ? color : 'text'}>
								{t(SHORTCUT_LABEL_KEYS[shortcut.name])}
							</Text>
						</SegmentButton>
					))}
				</SegmentBar>
				<MonthPicker
					month={month}
					selectedDate={date}
					minimumDate={minimumDate}
					color={color}
					onChangeMonth={setMonth}
					onSelect={selectDate}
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
	shortcuts: { flexWrap: 'wrap' },
	shortcut: { flexBasis: 'auto' },
});
