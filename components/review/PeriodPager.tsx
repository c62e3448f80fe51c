import { useAnnouncement } from '@/components/ui/announcements';
import { IconButton } from '@/components/ui/IconButton';
import { Segment } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';

interface PeriodPagerProps {
	title: string;
	previousLabel: string;
	nextLabel: string;
	hasPrevious: boolean;
	hasNext: boolean;
	onPage: (offset: 1 | -1) => void;
}

export function PeriodPager({ title, previousLabel, nextLabel, hasPrevious, hasNext, onPage }: PeriodPagerProps) {
	const t = useTranslator();
	useAnnouncement(title);
	return (
		<SegmentBar>
			<IconButton
				isRepeatable
				icon="chevron-left"
				label={previousLabel}
				disabledReason={hasPrevious ? null : t('review.noEarlierHistory')}
				onPress={() => onPage(-1)}
			/>
			<Segment fill="surface">
				<Text role="heading" variant="label" numberOfLines={1}>
					{title}
				</Text>
			</Segment>
			<IconButton
				isRepeatable
				icon="chevron-right"
				label={nextLabel}
				disabledReason={hasNext ? null : t('review.notYet')}
				onPress={() => onPage(1)}
			/>
		</SegmentBar>
	);
}
