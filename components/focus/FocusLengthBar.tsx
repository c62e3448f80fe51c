import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { FOCUS_LENGTH_STEP_MIN } from '@/config/focus';
import { MAX_FOCUS_MIN, MIN_FOCUS_MIN } from '@/config/limits';
import { useTranslator } from '@/hooks/useTranslator';

import { FocusLengthSheet } from './FocusLengthSheet';

interface FocusLengthBarProps {
	lengthMin: number;
	onChange: (lengthMin: number) => void;
}

export function FocusLengthBar({ lengthMin, onChange }: FocusLengthBarProps) {
	const t = useTranslator();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const minimumNote = lengthMin <= MIN_FOCUS_MIN ? t('focus.shortest') : null;
	const maximumNote = lengthMin >= MAX_FOCUS_MIN ? t('focus.longest') : null;
	const lengthText = t('common.duration.minutes', { minutes: lengthMin });
	return (
		<>
			<SegmentBar>
				<IconButton
					icon="minus"
					label={t('focus.shorter')}
					disabledReason={minimumNote}
					onPress={() => onChange(Math.max(MIN_FOCUS_MIN, lengthMin - FOCUS_LENGTH_STEP_MIN))}
				/>
				<SegmentButton
					label={`${t('focus.length')}, ${lengthText}`}
					text={[lengthText, minimumNote ?? maximumNote].filter(Boolean).join(' · ')}
					icon="stopwatch"
					iconColor="actionFocus"
					onPress={() => setIsSheetOpen(true)}
				/>
				<IconButton
					icon="plus"
					label={t('focus.longer')}
					disabledReason={maximumNote}
					onPress={() => onChange(Math.min(MAX_FOCUS_MIN, lengthMin + FOCUS_LENGTH_STEP_MIN))}
				/>
			</SegmentBar>
			{isSheetOpen && (
				<FocusLengthSheet lengthMin={lengthMin} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
			)}
		</>
	);
}
