import { ActionButton } from '@/components/ui/ActionButton';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useTranslator } from '@/hooks/useTranslator';

import type { SwipeDirection } from './useSwipe';

/** Tomorrow and Done, the buttons for a swipe to the left and to the right. */
export function SwipeButtons({ onSwipe }: { onSwipe: (direction: SwipeDirection) => void }) {
	const t = useTranslator();
	return (
		<SegmentBar roundEdge="bottom">
			<ActionButton
				variant="outline"
				color="actionSchedule"
				icon="arrow-left"
				label={t('common.tomorrow')}
				onPress={() => onSwipe('left')}
			/>
			<ActionButton
				variant="outline"
				color="actionComplete"
				icon="arrow-right"
				iconPosition="end"
				label={t('common.done')}
				onPress={() => onSwipe('right')}
			/>
		</SegmentBar>
	);
}
