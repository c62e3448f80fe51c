import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import { useTranslator } from '@/hooks/useTranslator';
import { listNumbers } from '@/lib/format/wheelValues';
import { END_MODES } from '@/lib/recurrence/ruleForm';

import { DateRow, FieldGroup, NumberRow, type FieldsProps } from './FormRows';

const COUNTS = listNumbers(1, 365);

export function EndFields({ form, onChange }: FieldsProps) {
	const t = useTranslator();
	return (
		<FieldGroup title={t('recurrence.builder.ends')}>
			<SegmentedChoice
				label={t('recurrence.builder.ends')}
				choices={END_MODES.map(value => ({ value, label: t(`recurrence.builder.endModes.${value}`) }))}
				value={form.endMode}
				onSelect={endMode => onChange({ endMode })}
			/>
			{form.endMode === 'count' && (
				<NumberRow
					icon="hashtag"
					label={t('recurrence.builder.count')}
					values={COUNTS}
					value={form.count}
					onChange={count => onChange({ count })}
				/>
			)}
			{form.endMode === 'until' && (
				<DateRow
					icon="flag-checkered"
					label={t('recurrence.builder.until')}
					value={form.until}
					minimumDate={form.startDate}
					onChange={until => onChange({ until })}
				/>
			)}
		</FieldGroup>
	);
}
