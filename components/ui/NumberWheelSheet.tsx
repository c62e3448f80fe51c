import { useState } from 'react';

import { includeNumber } from '@/lib/format/wheelValues';

import { PickerSheet, type PickerSheetOptions } from './PickerSheet';
import { SegmentBar } from './SegmentBar';
import { WheelPicker } from './WheelPicker';

interface NumberWheelSheetProps extends PickerSheetOptions {
	/** In ascending order. */
	values: readonly number[];
	initialValue: number;
	formatValue?: (value: number) => string;
	onConfirm: (value: number) => void;
}

export function NumberWheelSheet(props: NumberWheelSheetProps) {
	const { values, initialValue, formatValue = String, onConfirm, ...options } = props;
	const [value, setValue] = useState(initialValue);
	return (
		<PickerSheet onConfirm={() => onConfirm(value)} {...options}>
			<SegmentBar>
				<WheelPicker
					label={options.title}
					values={includeNumber(values, initialValue)}
					value={value}
					formatValue={formatValue}
					onChange={setValue}
				/>
			</SegmentBar>
		</PickerSheet>
	);
}
