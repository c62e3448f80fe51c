import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import type { IconName } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import type { FieldProps } from '@/hooks/useCardForm';
import { useDeadlineNote } from '@/hooks/useDeadlineNote';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { buildDeadline, getDueDate, getDueTime, isPastDeadline } from '@/lib/cards/deadline';
import type { ColorName } from '@/styles/palettes';
import type { LocalDate, LocalTime } from '@/types/dates';

interface DateTimeRowProps {
	label: string;
	icon: IconName;
	color: ColorName;
	date: LocalDate | null;
	time: LocalTime | null;
	/** Where the picker opens while there is no `date`. Defaults to today. */
	suggestedDate?: LocalDate | null;
	note?: string | null;
	getPickerNote: (date: LocalDate, time: LocalTime | null) => string | null;
	onChange: (date: LocalDate | null, time: LocalTime | null) => void;
}

function DateTimeRow(props: DateTimeRowProps) {
	const { label, icon, color, date, time, suggestedDate, note, getPickerNote, onChange } = props;
	const t = useTranslator();
	const { formatDateTime } = useFormatter();
	const [isPickerOpen, setIsPickerOpen] = useState(false);

	function selectValue(nextDate: LocalDate | null, nextTime: LocalTime | null) {
		setIsPickerOpen(false);
		onChange(nextDate, nextTime);
	}

	return (
		<>
			<Row
				icon={icon}
				label={label}
				value={date === null ? t('common.none') : formatDateTime(date, time)}
				note={note && <Note color="actionPrimary">{note}</Note>}
				onPress={() => setIsPickerOpen(true)}
			/>
			{isPickerOpen && (
				<DatePickerSheet
					hasTime
					title={label}
					color={color}
					initialDate={date ?? suggestedDate}
					initialTime={time}
					getNote={getPickerNote}
					onConfirm={selectValue}
					onClear={date === null ? undefined : () => selectValue(null, null)}
					onClose={() => setIsPickerOpen(false)}
				/>
			)}
		</>
	);
}

export function DateRows({ control, onChange }: FieldProps) {
	const t = useTranslator();
	const { today, formatDateTime } = useFormatter();
	const [plannedDate, plannedTime, dueAt, isDueAllDay] = useWatch({
		control,
		name: ['plannedDate', 'plannedTime', 'dueAt', 'isDueAllDay'],
	});
	const deadline = { dueAt, isDueAllDay };
	const getPlanNote = useDeadlineNote(deadline);

	function getDeadlineNote(date: LocalDate, time: LocalTime | null): string | null {
		if (plannedDate === null || !isPastDeadline(buildDeadline(date, time), plannedDate, plannedTime)) return null;
		return t('editor.dueBeforePlanned', { plan: formatDateTime(plannedDate, plannedTime) });
	}

	return (
		<>
			<DateTimeRow
				label={t('editor.planned')}
				icon="calendar"
				color="actionSchedule"
				date={plannedDate}
				time={plannedTime}
				note={plannedDate && getPlanNote(plannedDate, plannedTime)}
				getPickerNote={getPlanNote}
				onChange={(date, time) => onChange({ plannedDate: date, plannedTime: time })}
			/>
			<DateTimeRow
				label={t('editor.due')}
				icon="flag"
				color="actionPrimary"
				date={getDueDate(deadline)}
				time={getDueTime(deadline)}
				suggestedDate={plannedDate !== null && plannedDate > today ? plannedDate : null}
				getPickerNote={getDeadlineNote}
				onChange={(date, time) => onChange(buildDeadline(date, time))}
			/>
		</>
	);
}
