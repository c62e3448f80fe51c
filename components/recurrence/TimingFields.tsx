import { useState } from 'react';

import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { Row } from '@/components/ui/Row';
import { MAX_LEAD_DAYS } from '@/config/limits';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { addDays } from '@/lib/dates/localDate';
import { listNumbers } from '@/lib/format/wheelValues';
import { getFormLeadDays } from '@/lib/recurrence/ruleForm';

import { type FieldsProps, NumberRow } from './FormRows';

const DEFAULT_PAUSE_DAY_COUNT = 7;

export function LeadDaysRow({ form, onChange, hasDeadline }: FieldsProps & { hasDeadline: boolean }) {
	const t = useTranslator();
	const maxLeadDays = form.isCompletionBased ? 0 : MAX_LEAD_DAYS[form.freq];
	if (maxLeadDays === 0) return null;
	const rowProps = { icon: 'hourglass-start', label: t('recurrence.builder.leadDays') } as const;
	if (!hasDeadline) return <Row {...rowProps} color="textMuted" note={t('recurrence.builder.leadDaysNeedsDeadline')} />;
	return (
		<NumberRow
			{...rowProps}
			values={listNumbers(0, maxLeadDays)}
			value={getFormLeadDays(form)}
			formatValue={count =>
				count === 0 ? t('recurrence.builder.onTheDay') : t('recurrence.builder.daysAhead', { count })
			}
			onChange={leadDays => onChange({ leadDays })}
		/>
	);
}

export function PauseRow({ form: { pausedUntil }, onChange }: FieldsProps) {
	const t = useTranslator();
	const { today, formatDate } = useFormatter();
	const [isPickerOpen, setIsPickerOpen] = useState(false);

	function setPause(date: string | null) {
		setIsPickerOpen(false);
		onChange({ pausedUntil: date });
	}

	return (
		<>
			<Row
				icon="pause"
				label={t('recurrence.builder.pause')}
				value={
					pausedUntil
						? t('recurrence.builder.pausedUntil', { date: formatDate(pausedUntil) })
						: t('recurrence.builder.notPaused')
				}
				onPress={() => setIsPickerOpen(true)}
			/>
			{isPickerOpen && (
				<DatePickerSheet
					title={t('recurrence.builder.pauseTitle')}
					color="actionSnooze"
					initialDate={pausedUntil ?? addDays(today, DEFAULT_PAUSE_DAY_COUNT)}
					minimumDate={addDays(today, 1)}
					onConfirm={setPause}
					onClear={pausedUntil ? () => setPause(null) : undefined}
					onClose={() => setIsPickerOpen(false)}
				/>
			)}
		</>
	);
}
