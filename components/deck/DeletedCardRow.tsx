import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTranslator } from '@/hooks/useTranslator';
import { isTemplate } from '@/lib/cards/cardState';
import { countRetentionDaysLeft } from '@/lib/cards/retention';
import { restoreCard } from '@/services/cards/softDeleteCard';
import type { Card } from '@/types/card';

import { CardRow } from './CardRow';

const EXPIRY_WARNING_DAYS = 7;

function DaysLeft({ dayCount }: { dayCount: number }) {
	const t = useTranslator();
	const color = dayCount <= EXPIRY_WARNING_DAYS ? 'actionDelete' : 'textMuted';
	return (
		<View accessible role="img" aria-label={t('deck.deleted.daysLeft', { count: dayCount })} style={styles.daysLeft}>
			<Text variant="action" size={25} color={color}>
				{dayCount}
			</Text>
			<Text variant="labelTiny" color={color}>
				{t('deck.deleted.dayUnit', { count: dayCount })}
			</Text>
		</View>
	);
}

export function DeletedCardRow({ card, onPurge }: { card: Card; onPurge: () => void }) {
	const t = useTranslator();
	const context = useAppContext();
	const { formatDate } = useFormatter();
	const dayCount = countRetentionDaysLeft(card.burnedAt ?? card.updatedAt, useNow());
	const occurrenceText = card.occurrenceDate === null ? '' : formatDate(card.occurrenceDate);
	return (
		<CardRow
			card={card}
			detail={isTemplate(card) ? t('deck.deleted.series') : occurrenceText}
			onPress={null}
			leading={<DaysLeft dayCount={dayCount} />}
			trailing={
				<>
					<IconButton
						label={t('deck.deleted.restoreCard', { title: card.title })}
						icon="rotate-left"
						color="actionComplete"
						onPress={() => void restoreCard(context, card.id)}
					/>
					<IconButton
						label={t('deck.deleted.purgeCard', { title: card.title })}
						icon="trash"
						color="actionDelete"
						onPress={onPurge}
					/>
				</>
			}
		/>
	);
}

const styles = StyleSheet.create({
	daysLeft: { width: 60, alignItems: 'center', paddingVertical: 10 },
});
