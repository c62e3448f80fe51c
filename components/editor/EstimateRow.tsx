import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { NumberWheelSheet } from '@/components/ui/NumberWheelSheet';
import { Row } from '@/components/ui/Row';
import { DEFAULT_ESTIMATE_MIN } from '@/config/defaults';
import { MAX_ESTIMATE_MIN } from '@/config/limits';
import type { FieldProps } from '@/hooks/useCardForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { listDurations } from '@/lib/format/wheelValues';

const ESTIMATE_MINUTES = listDurations(1, MAX_ESTIMATE_MIN);

export function EstimateRow({ control, onChange }: FieldProps) {
	const t = useTranslator();
	const { formatDuration } = useFormatter();
	const estimateMin = useWatch({ control, name: 'estimateMin' });
	const [isPickerOpen, setIsPickerOpen] = useState(false);

	function selectEstimate(minutes: number | null) {
		setIsPickerOpen(false);
		onChange({ estimateMin: minutes });
	}

	return (
		<>
			<Row
				icon="hourglass-half"
				label={t('editor.estimate')}
				value={estimateMin === null ? t('common.none') : formatDuration(estimateMin)}
				onPress={() => setIsPickerOpen(true)}
			/>
			{isPickerOpen && (
				<NumberWheelSheet
					title={t('editor.estimate')}
					values={ESTIMATE_MINUTES}
					initialValue={estimateMin ?? DEFAULT_ESTIMATE_MIN}
					formatValue={formatDuration}
					onConfirm={selectEstimate}
					onClear={estimateMin === null ? undefined : () => selectEstimate(null)}
					onClose={() => setIsPickerOpen(false)}
				/>
			)}
		</>
	);
}
