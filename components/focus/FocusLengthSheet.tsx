import { NumberWheelSheet } from '@/components/ui/NumberWheelSheet';
import { FOCUS_LENGTH_STEP_MIN } from '@/config/focus';
import { MAX_FOCUS_MIN, MIN_FOCUS_MIN } from '@/config/limits';
import { useTranslator } from '@/hooks/useTranslator';
import { listNumbers } from '@/lib/format/wheelValues';

const LENGTHS_MIN = listNumbers(MIN_FOCUS_MIN, MAX_FOCUS_MIN, FOCUS_LENGTH_STEP_MIN);

interface FocusLengthSheetProps {
	lengthMin: number;
	onChange: (lengthMin: number) => void;
	/** Also called after `onChange`. */
	onClose: () => void;
}

export function FocusLengthSheet({ lengthMin, onChange, onClose }: FocusLengthSheetProps) {
	const t = useTranslator();
	return (
		<NumberWheelSheet
			title={t('focus.lengthTitle')}
			color="actionFocus"
			values={LENGTHS_MIN}
			initialValue={lengthMin}
			formatValue={minutes => t('common.duration.minutes', { minutes })}
			onConfirm={value => {
				onChange(value);
				onClose();
			}}
			onClose={onClose}
		/>
	);
}
