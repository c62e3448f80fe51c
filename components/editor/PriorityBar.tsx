import { useWatch } from 'react-hook-form';

import { PRIORITY_LABEL_KEYS, PriorityDots } from '@/components/ui/PriorityDots';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import type { FieldProps } from '@/hooks/useCardForm';
import { useTranslator } from '@/hooks/useTranslator';
import { PRIORITY_COLORS } from '@/styles/palettes';
import { PRIORITIES } from '@/types/card';

export function PriorityBar({ control, onChange }: FieldProps) {
	const t = useTranslator();
	const selectedPriority = useWatch({ control, name: 'priority' });
	return (
		<SegmentBar role="radiogroup" aria-label={t('editor.priority')}>
			{PRIORITIES.map(priority => {
				const isSelected = priority === selectedPriority;
				const color = isSelected ? 'onAccent' : 'textMuted';
				return (
					<SegmentButton
						key={priority}
						role="radio"
						aria-checked={isSelected}
						label={t(PRIORITY_LABEL_KEYS[priority])}
						text={t('common.none')}
						color={color}
						fill={isSelected ? PRIORITY_COLORS[priority] : 'surfaceLow'}
						onPress={() => onChange({ priority })}
					>
						{priority === 0 ? undefined : <PriorityDots priority={priority} color={color} size={10} />}
					</SegmentButton>
				);
			})}
		</SegmentBar>
	);
}
