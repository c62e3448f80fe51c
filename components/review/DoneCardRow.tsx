import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { Segment } from '@/components/ui/Segment';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { getCompletionTime } from '@/lib/review/completionTime';
import { reopenCard } from '@/services/cards/completeCard';
import { SIZES, SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

export function DoneCardRow({ card }: { card: Card }) {
	const { id, title } = card;
	const t = useTranslator();
	const { formatTime } = useFormatter();
	const context = useAppContext();
	const router = useRouter();
	const doneTime = getCompletionTime(card)?.time;
	const time = doneTime ? formatTime(doneTime) : null;
	return (
		<Segment style={styles.row}>
			<Checkbox label={t('deck.row.reopen', { title })} isChecked onChange={() => void reopenCard(context, id)} />
			<Touchable
				label={t(time === null ? 'review.openUntimedCard' : 'review.openCard', { title, time })}
				onPress={() => router.navigate({ pathname: '/card/[id]', params: { id } })}
				style={styles.content}
			>
				<Text variant="rowTitle" numberOfLines={2} style={styles.title}>
					{title}
				</Text>
				<Text variant="caption" color="textMuted">
					{time}
				</Text>
			</Touchable>
		</Segment>
	);
}

const styles = StyleSheet.create({
	row: { gap: 0 },
	content: {
		flex: 1,
		minHeight: SIZES.row,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.screenMargin,
		paddingRight: SPACING.screenMargin,
		paddingVertical: 6,
	},
	title: { flex: 1 },
});
