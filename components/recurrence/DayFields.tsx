import { HolidayDataNote } from '@/components/calendar/HolidayDataNote';
import { Note } from '@/components/ui/Note';
import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ISO_WEEKDAYS, WORKDAYS } from '@/config/weekdays';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { listNumbers } from '@/lib/format/wheelValues';
import { formatLunarDay, formatLunarMonth } from '@/lib/lunar/lunarLabels';
import { getPositionKey } from '@/lib/recurrence/describeRule';
import { isWorkweek } from '@/lib/recurrence/fillPatternDefaults';
import { DAY_MODES, isUsingHolidayCalendar, toggleWeekday } from '@/lib/recurrence/ruleForm';
import { requestRuleHolidays } from '@/services/calendar/holidays';

import { FieldGroup, NumberRow, type FieldsProps } from './FormRows';

const LAST = -1;
const MONTHS = listNumbers(1, 12);
const MONTH_DAYS = [...listNumbers(1, 31), LAST];
const POSITIONS = [...listNumbers(1, 5), LAST];
const LUNAR_DAYS = listNumbers(1, 30);
const SHORTEST_MONTH_LENGTH = 28;

function WeekdayChoice({ value, onSelect }: { value: number | number[] | null; onSelect: (weekday: number) => void }) {
	const t = useTranslator();
	const { formatWeekdayName } = useFormatter();
	const choices = ISO_WEEKDAYS.map(weekday => ({
		value: weekday,
		label: formatWeekdayName(weekday, 'long'),
		text: formatWeekdayName(weekday, 'narrow'),
	}));
	return (
		<SegmentedChoice label={t('recurrence.builder.weekdays')} choices={choices} value={value} onSelect={onSelect} />
	);
}

function WeekFields({ form, onChange }: FieldsProps) {
	const t = useTranslator();
	const context = useAppContext();
	const usesHolidays = isUsingHolidayCalendar(form);

	async function setHolidayCalendarUse(usesHolidayCalendar: boolean) {
		onChange({ usesHolidayCalendar, weekdays: WORKDAYS });
		if (usesHolidayCalendar) onChange({ holidays: await requestRuleHolidays(context) });
	}

	return (
		<>
			<WeekdayChoice
				value={form.weekdays}
				onSelect={weekday => onChange({ weekdays: toggleWeekday(form.weekdays, weekday), usesHolidayCalendar: false })}
			/>
			<SwitchRow
				icon="briefcase"
				label={t('recurrence.chinaWorkdays')}
				note={usesHolidays && <HolidayDataNote holidays={form.holidays} />}
				value={usesHolidays}
				onChange={isOn => void setHolidayCalendarUse(isOn)}
			/>
		</>
	);
}

function PositionFields({ form, onChange }: FieldsProps) {
	const t = useTranslator();
	const { positionWeekdays } = form;
	const choices = POSITIONS.map(value => ({
		value,
		label: t(`recurrence.builder.positions.${getPositionKey(value)}`),
	}));
	return (
		<>
			<SegmentedChoice
				label={t('recurrence.builder.position')}
				choices={choices}
				value={form.position}
				onSelect={position => onChange({ position })}
			/>
			<WeekdayChoice value={positionWeekdays} onSelect={weekday => onChange({ positionWeekdays: [weekday] })} />
			<SwitchRow
				icon="briefcase"
				label={t('recurrence.builder.anyWorkday')}
				value={isWorkweek(positionWeekdays)}
				onChange={isOn => onChange({ positionWeekdays: isOn ? WORKDAYS : WORKDAYS.slice(0, 1) })}
			/>
			{form.position === 5 && positionWeekdays.length === 1 && (
				<Note icon="circle-info">{t('recurrence.builder.fifthWeekdayNote')}</Note>
			)}
		</>
	);
}

function MonthDayFields({ form, onChange }: FieldsProps) {
	const t = useTranslator();
	const { formatMonthName } = useFormatter();
	const formatMonthDay = (count: number) =>
		count === LAST ? t('recurrence.builder.lastDay') : t('recurrence.monthDay', { count, ordinal: true });
	return (
		<>
			{form.freq === 'yearly' && (
				<NumberRow
					icon="calendar-days"
					label={t('recurrence.builder.month')}
					values={MONTHS}
					value={form.month}
					formatValue={month => formatMonthName(month)}
					onChange={month => onChange({ month })}
				/>
			)}
			<SegmentedChoice
				label={t('recurrence.builder.on')}
				choices={DAY_MODES.map(value => ({ value, label: t(`recurrence.builder.dayModes.${value}`) }))}
				value={form.dayMode}
				onSelect={dayMode => onChange({ dayMode })}
			/>
			{form.dayMode === 'date' ? (
				<NumberRow
					icon="calendar-day"
					label={t('recurrence.builder.day')}
					note={form.monthDay > SHORTEST_MONTH_LENGTH && t('recurrence.builder.shortMonthNote')}
					values={MONTH_DAYS}
					value={form.monthDay}
					formatValue={formatMonthDay}
					onChange={monthDay => onChange({ monthDay })}
				/>
			) : (
				<PositionFields form={form} onChange={onChange} />
			)}
		</>
	);
}

function LunarFields({ form, onChange }: FieldsProps) {
	const t = useTranslator();
	return (
		<>
			<NumberRow
				icon="moon"
				label={t('recurrence.builder.lunarMonth')}
				values={MONTHS}
				value={form.lunarMonth}
				formatValue={number => t('recurrence.builder.lunarValue', { number, name: formatLunarMonth(number, false) })}
				onChange={lunarMonth => onChange({ lunarMonth })}
			/>
			<NumberRow
				icon="calendar-day"
				label={t('recurrence.builder.lunarDay')}
				note={form.lunarDay === LUNAR_DAYS.length && t('recurrence.builder.shortLunarMonthNote')}
				values={LUNAR_DAYS}
				value={form.lunarDay}
				formatValue={number => t('recurrence.builder.lunarValue', { number, name: formatLunarDay(number) })}
				onChange={lunarDay => onChange({ lunarDay })}
			/>
			<SwitchRow
				icon="calendar-plus"
				label={t('recurrence.builder.leapMonth')}
				note={form.lunarLeap && t('recurrence.builder.leapMonthNote')}
				value={form.lunarLeap}
				onChange={lunarLeap => onChange({ lunarLeap })}
			/>
		</>
	);
}

/** The controls that choose the days within each period of the rule. */
export function DayFields({ form, onChange }: FieldsProps) {
	const t = useTranslator();
	if (form.freq === 'daily') return null;
	return (
		<FieldGroup title={t('recurrence.builder.on')}>
			{form.freq === 'weekly' && <WeekFields form={form} onChange={onChange} />}
			{(form.freq === 'monthly' || form.freq === 'yearly') && <MonthDayFields form={form} onChange={onChange} />}
			{form.freq === 'lunarYearly' && <LunarFields form={form} onChange={onChange} />}
		</FieldGroup>
	);
}
