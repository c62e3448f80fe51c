import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SegmentButton } from '@/components/ui/Segment';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import type { Bucket } from '@/lib/deck/groupDeckCards';
import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';

const BUCKET_COLORS: Record<Bucket, ColorName> = {
	today: 'actionPrimary',
	thisWeek: 'actionSchedule',
	someday: 'actionSnooze',
	noDate: 'actionSplit',
};

interface BucketHeaderProps {
	bucket: Bucket;
	cardCount: number;
	isExpanded: boolean;
	onPress: () => void;
}

export function BucketHeader({ bucket, cardCount, isExpanded, onPress }: BucketHeaderProps) {
	const t = useTranslator();
	const name = t(`deck.buckets.${bucket}`);
	return (
		<SegmentButton
			label={t('deck.nameWithDetail', { name, detail: t('deck.cardCount', { count: cardCount }) })}
			aria-expanded={isExpanded}
			fill="surface"
			onPress={onPress}
			style={styles.header}
		>
			<Text variant="label" color={BUCKET_COLORS[bucket]} style={styles.name}>
				{name}
			</Text>
			<Text variant="label" color={cardCount === 0 ? 'textMuted' : 'text'}>
				{t('deck.number', { value: cardCount })}
			</Text>
			<Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} size={13} color="textMuted" />
		</SegmentButton>
	);
}

const styles = StyleSheet.create({
	header: { gap: SPACING.screenMargin, paddingHorizontal: SPACING.inset },
	name: { flex: 1 },
});
