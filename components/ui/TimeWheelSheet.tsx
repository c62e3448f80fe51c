import { useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { createLocalTime, toMinuteOfDay } from '@/lib/dates/localTime';
import { includeNumber, listNumbers } from '@/lib/format/wheelValues';
import type { LocalTime } from '@/types/dates';

import { PickerSheet, type PickerSheetOptions } from './PickerSheet';
import { SegmentBar } from './SegmentBar';
import { WheelPicker } from './WheelPicker';

const HOURS = listNumbers(0, 23);
const MINUTES = listNumbers(0, 55, 5);

interface TimeWheelSheetProps extends PickerSheetOptions {
	initialTime: LocalTime;
	onConfirm: (time: LocalTime) => void;
}

export function TimeWheelSheet({ initialTime, onConfirm, ...options }: TimeWheelSheetProps) {
	const t = useTranslator();
	const { formatHour } = useFormatter();
	const initialMinute = toMinuteOfDay(initialTime) % 60;
	const [hour, setHour] = useState(Math.floor(toMinuteOfDay(initialTime) / 60));
	const [minute, setMinute] = useState(initialMinute);
	return (
		<PickerSheet onConfirm={() => onConfirm(createLocalTime(hour, minute))} {...options}>
			<SegmentBar>
				<WheelPicker
					label={t('common.picker.hour')}
					values={HOURS}
					value={hour}
					formatValue={formatHour}
					onChange={setHour}
				/>
				<WheelPicker
					label={t('common.picker.minute')}
					values={includeNumber(MINUTES, initialMinute)}
					value={minute}
					formatValue={value => String(value).padStart(2, '0')}
					onChange={setMinute}
				/>
			</SegmentBar>
		</PickerSheet>
	);
}
