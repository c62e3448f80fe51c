import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Segment, SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text } from '@/components/ui/Text';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useFollowCard } from '@/hooks/useCard';
import type { CardForm } from '@/hooks/useCardForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { isSnoozed } from '@/lib/cards/cardState';
import { findRule } from '@/lib/cards/findCard';
import { isPaused } from '@/lib/series/listSeries';
import { unsnoozeCard } from '@/services/cards/snoozeCard';
import { clearDelegation } from '@/services/cards/updateCard';
import { setSeriesPause } from '@/services/series/seriesActions';
import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

interface StatusRowProps {
	icon: IconName;
	color: ColorName;
	text: string;
	action?: { label: string; onPress: () => void };
}

function StatusRow({ icon, color, text, action }: StatusRowProps) {
	return (
		<SegmentBar>
			<Segment style={styles.status}>
				<Icon name={icon} size={16} color={color} />
				<Text variant="rowTitle" color={color} style={styles.text}>
					{text}
				</Text>
			</Segment>
			{action && <SegmentButton fill="surface" style={styles.action} {...action} />}
		</SegmentBar>
	);
}

/** Says what keeps the card out of the deck: done, burned, paused, snoozed or waiting on someone. */
export function CardStatusRows({ card, saveForm }: { card: Card; saveForm: CardForm['saveForm'] }) {
	const t = useTranslator();
	const { today, formatDate, formatCompletion } = useFormatter();
	const context = useAppContext();
	const rule = useAppStore(state => findRule(state.tables, card));
	const followCard = useFollowCard(card.id);

	async function endPause() {
		if ((await saveForm()) === 'saved') followCard(await setSeriesPause(context, card.id, null));
	}

	if (card.status === 'burned') return <StatusRow icon="fire" color="actionDelete" text={t('editor.status.burned')} />;
	if (card.doneAt !== null) {
		const text = t('deck.row.doneOn', { date: formatCompletion(card) });
		return <StatusRow icon="circle-check" color="actionComplete" text={text} />;
	}
	return (
		<>
			{card.delegatedTo !== null && (
				<StatusRow
					icon="user-clock"
					color="actionSnooze"
					text={t('deck.row.waitingOn', { name: card.delegatedTo })}
					action={{ label: t('editor.status.stopWaiting'), onPress: () => void clearDelegation(context, card.id) }}
				/>
			)}
			{rule?.pausedUntil && isPaused(rule, today) && (
				<StatusRow
					icon="pause"
					color="actionSnooze"
					text={t('editor.status.pausedUntil', { date: formatDate(rule.pausedUntil) })}
					action={{ label: t('editor.status.resume'), onPress: () => void endPause() }}
				/>
			)}
			{card.snoozeUntil !== null && isSnoozed(card, today) && (
				<StatusRow
					icon="moon"
					color="actionSnooze"
					text={t('deck.row.snoozedUntil', { date: formatDate(card.snoozeUntil) })}
					action={{ label: t('deck.snoozed.wake'), onPress: () => void unsnoozeCard(context, card.id) }}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	status: { gap: SPACING.screenMargin, paddingHorizontal: SPACING.inset, paddingVertical: 6 },
	text: { flex: 1 },
	action: { flexGrow: 0, flexBasis: 'auto', paddingHorizontal: SPACING.inset },
});
