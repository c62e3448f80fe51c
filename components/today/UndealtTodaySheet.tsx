import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CardList } from '@/components/deck/CardList';
import { CardRow } from '@/components/deck/CardRow';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useMoment } from '@/hooks/useMoment';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { isPlannedLater } from '@/lib/cards/cardState';
import { groupUndealtCards, listMissedPlans } from '@/lib/deal/undealtCards';
import { postponeCard } from '@/services/cards/rescheduleCard';
import { addCardToHand } from '@/services/hand/addCardToHand';
import { selectIsClosed } from '@/store/selectors';
import { SIZES, SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

import { RowButton } from './RowButton';
import { UNDEALT_GROUP_COLORS, UNDEALT_GROUP_NAMES, type UndealtGroupName } from './UndealtGroupCounts';

/** Up to this many items the sheet takes their height; a longer list gets a fixed height and recycles its rows. */
const MAX_UNRECYCLED_ITEM_COUNT = 14;
const LIST_HEIGHT_RATIO = 0.65;

/** A group's header, or one of its cards. */
type ListItem = UndealtGroupName | Card;

interface GroupHeaderProps {
	name: UndealtGroupName;
	cardCount: number;
	/** Present for a group that can be collapsed. */
	toggle?: { isExpanded: boolean; onPress: () => void };
	action?: { label: string; onPress: () => void };
}

function GroupHeader({ name, cardCount, toggle, action }: GroupHeaderProps) {
	const t = useTranslator();
	const title = t(`today.undealtSheet.groups.${name}`, { count: cardCount });
	const titleText = (
		<Text role="heading" variant="labelSmall" color={UNDEALT_GROUP_COLORS[name]} style={styles.title}>
			{title}
		</Text>
	);
	return (
		<View style={styles.header}>
			{toggle ? (
				<Touchable label={title} aria-expanded={toggle.isExpanded} onPress={toggle.onPress} style={styles.titleArea}>
					{titleText}
					<Icon name={toggle.isExpanded ? 'chevron-down' : 'chevron-right'} size={12} color="textMuted" />
				</Touchable>
			) : (
				<View style={styles.titleArea}>{titleText}</View>
			)}
			{action && (
				<Touchable label={action.label} onPress={action.onPress} style={styles.action}>
					<Text variant="labelSmall" color="actionSchedule">
						{action.label}
					</Text>
				</Touchable>
			)}
		</View>
	);
}

function UndealtCardRow({ card }: { card: Card }) {
	const t = useTranslator();
	const context = useAppContext();
	const isClosed = useAppStore(selectIsClosed);
	const addButton = (
		<RowButton
			icon="plus"
			text={t('today.undealtSheet.hand')}
			label={t('today.undealtSheet.addToHand', { title: card.title })}
			onPress={() => void addCardToHand(context, card.id)}
		/>
	);
	return <CardRow card={card} fill="surface" trailing={!isClosed && addButton} />;
}

interface UndealtTodaySheetProps {
	onOpenCatchUp: () => void;
	onClose: () => void;
}

/** "Also today": every commitment that is not in the hand. */
export function UndealtTodaySheet({ onOpenCatchUp, onClose }: UndealtTodaySheetProps) {
	const { t, today } = useFormatter();
	const context = useAppContext();
	const { height } = useWindowDimensions();
	const tables = useTables(currentTables => currentTables);
	const groups = groupUndealtCards(tables, useMoment());
	const hasMissedPlans = listMissedPlans(tables, today).length > 0;
	const isClosed = useAppStore(selectIsClosed);
	const [isEarlierExpanded, setIsEarlierExpanded] = useState(false);

	const items = UNDEALT_GROUP_NAMES.flatMap((name): ListItem[] => {
		if (groups[name].length === 0) return [];
		return name === 'earlier' && !isEarlierExpanded ? [name] : [name, ...groups[name]];
	});
	const isRecycling = items.length > MAX_UNRECYCLED_ITEM_COUNT;
	const postponableIds = groups.today.filter(card => !isPlannedLater(card, today)).map(card => card.id);
	const postponeAll = {
		label: t('today.undealtSheet.postponeAll'),
		onPress: () => void postponeCard(context, postponableIds),
	};
	const headerProps: Record<UndealtGroupName, Partial<GroupHeaderProps>> = {
		late: {},
		today: { action: postponableIds.length > 1 ? postponeAll : undefined },
		earlier: {
			toggle: { isExpanded: isEarlierExpanded, onPress: () => setIsEarlierExpanded(!isEarlierExpanded) },
			action: hasMissedPlans ? { label: t('today.catchUp.title'), onPress: onOpenCatchUp } : undefined,
		},
	};

	function renderItem(item: ListItem, key?: string) {
		if (typeof item !== 'string') return <UndealtCardRow key={key} card={item} />;
		return <GroupHeader key={key} name={item} cardCount={groups[item].length} {...headerProps[item]} />;
	}
	const getItemKey = (item: ListItem) => (typeof item === 'string' ? `group:${item}` : item.id);
	const closedMessage = isClosed ? t('today.undealtSheet.closedMessage') : undefined;

	return (
		<Sheet
			title={t('today.undealtSheet.title')}
			message={items.length > 0 ? closedMessage : t('today.undealtSheet.emptyMessage')}
			isScrollable={!isRecycling}
			onClose={onClose}
		>
			{isRecycling ? (
				<View style={{ height: height * LIST_HEIGHT_RATIO, flexShrink: 1 }}>
					<CardList
						data={items}
						keyExtractor={getItemKey}
						getItemType={item => typeof item}
						renderItem={({ item }) => renderItem(item)}
					/>
				</View>
			) : (
				<Section>{items.map(item => renderItem(item, getItemKey(item)))}</Section>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	header: { minHeight: SIZES.touchTarget, flexDirection: 'row' },
	titleArea: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.groupGap,
		paddingHorizontal: SPACING.groupGap,
	},
	title: { flexShrink: 1 },
	action: { justifyContent: 'center', paddingHorizontal: SPACING.groupGap },
});
