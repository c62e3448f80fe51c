import { useRouter } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ActionButton } from '@/components/ui/ActionButton';
import { useAnnouncement } from '@/components/ui/announcements';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Header';
import { Headline } from '@/components/ui/Headline';
import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormatter } from '@/hooks/useFormatter';
import { useGoBack } from '@/hooks/useGoBack';
import { useTheme } from '@/hooks/useTheme';
import { isPlannedLater } from '@/lib/cards/cardState';
import { addDays } from '@/lib/dates/localDate';
import { getRemainingMin, sumBudgetCosts } from '@/lib/deal/selectBestCards';
import {
	listPickableCards,
	listPickChoices,
	listSwapAvailabilities,
	listUndealtPlans,
} from '@/lib/nextHand/handPreview';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

import { PickRow, PickSheet } from './PickSheet';
import { PreviewGrid } from './PreviewGrid';
import { useHandPreview } from './useHandPreview';

const MAX_PLAN_ROW_COUNT = 6;
const MAX_CARD_COUNT_IN_ONE_ROW = 3;
const STACK_TIMING = { duration: 450, easing: Easing.inOut(Easing.cubic), reduceMotion: ReduceMotion.Never };
/** The finished stack stays in view for a moment. */
const CLOSE_DELAY_MS = STACK_TIMING.duration + 200;
const SWAP_DISABLED_KEYS = { noCandidate: 'nextHand.nothingToSwap', overBudget: 'nextHand.nothingFitsBudget' } as const;

/** Saves the hand while its cards form a stack, then leaves the screen. If the write fails, the cards return. */
function useKeepAction(keepHand: () => Promise<boolean>) {
	const goBack = useGoBack();
	const { haptics } = useAdapters();
	const stackProgress = useSharedValue(0);
	const [status, setStatus] = useState<'idle' | 'saving' | 'kept'>('idle');

	useEffect(() => {
		if (status !== 'kept') return;
		const timer = setTimeout(goBack, CLOSE_DELAY_MS);
		return () => clearTimeout(timer);
	}, [status, goBack]);

	async function startKeeping() {
		if (status !== 'idle') return;
		setStatus('saving');
		haptics.play('impact');
		stackProgress.set(withTiming(1, STACK_TIMING));
		const isKept = await keepHand();
		if (!isKept) stackProgress.set(withTiming(0, STACK_TIMING));
		setStatus(isKept ? 'kept' : 'idle');
	}

	return { stackProgress, isKeeping: status !== 'idle', startKeeping };
}

interface PreviewNotesProps {
	date: LocalDate;
	cards: readonly Card[];
	excessMin: number;
	swapDisabledReason: string | undefined;
}

/** What the user should know before keeping the hand. */
function PreviewNotes({ date, cards, excessMin, swapDisabledReason }: PreviewNotesProps) {
	const { t, formatDuration } = useFormatter();
	const movedCount = cards.filter(card => isPlannedLater(card, date)).length;
	const warnings: string[] = movedCount > 0 ? [t('nextHand.movesPlan', { count: movedCount })] : [];
	if (excessMin > 0) warnings.push(t('nextHand.overBudget', { duration: formatDuration(excessMin) }));
	if (warnings.length === 0 && !swapDisabledReason) return null;
	return (
		<View style={styles.notes}>
			{warnings.map(warning => (
				<Note key={warning} icon="circle-info" color="actionPrimary">
					{warning}
				</Note>
			))}
			{swapDisabledReason && <Note icon="shuffle">{swapDisabledReason}</Note>}
		</View>
	);
}

function NextHand({ date }: { date: LocalDate }) {
	const router = useRouter();
	const { t, formatDuration } = useFormatter();
	const { isCompact } = useTheme();
	const { tables, cards, pinnedCardIds, changeText, ...actions } = useHandPreview(date);
	const { stackProgress, isKeeping, startKeeping } = useKeepAction(actions.keepHand);
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
	const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - stackProgress.get() }));
	useAnnouncement(changeText);

	function pickCard(cardId: string) {
		setIsSheetOpen(false);
		actions.pickCard(cardId);
		scrollView.current?.scrollTo({ y: 0 });
	}

	const pickableCards = listPickableCards(tables, date);
	const canPick = pickableCards.length > cards.length;
	const pickSheet = isSheetOpen && (
		<PickSheet
			date={date}
			cards={listPickChoices(tables, date, cards)}
			onPick={pickCard}
			onClose={() => setIsSheetOpen(false)}
		/>
	);

	if (cards.length === 0) {
		return (
			<>
				<EmptyState
					illustration="nextHand"
					title={t('nextHand.empty.title')}
					message={t(canPick ? 'nextHand.empty.noneReady' : 'nextHand.empty.noCards')}
					action={
						canPick
							? { label: t('nextHand.pickFromDeck'), icon: 'layer-group', onPress: () => setIsSheetOpen(true) }
							: { label: t('common.addCard'), icon: 'plus', onPress: () => router.navigate('/add') }
					}
				/>
				{pickSheet}
			</>
		);
	}

	const swapDisabledReasons = listSwapAvailabilities(tables, date, cards).map(availability =>
		availability === 'available' ? null : t(SWAP_DISABLED_KEYS[availability]),
	);
	const slots = cards.map((card, index) => ({
		card,
		isPinned: pinnedCardIds.includes(card.id),
		swapDisabledReason: swapDisabledReasons[index] ?? null,
	}));
	const plans = listUndealtPlans(tables, date, cards);
	const hiddenPlanCount = plans.length - MAX_PLAN_ROW_COUNT;
	const isKept = !isKeeping && pickableCards.some(card => card.pinnedDate === date);
	const { budgetMin } = tables.settings;
	const usedMin = sumBudgetCosts(cards);
	const hasMinutes = budgetMin !== null || cards.some(card => card.estimateMin !== null);
	const keepLabel = t('nextHand.keep', { count: cards.length });

	return (
		<>
			<View style={[styles.body, isKeeping && styles.inert]}>
				<ScreenScrollView ref={scrollView}>
					<View style={styles.headline}>
						<Headline
							isSingleLine={isCompact || cards.length > MAX_CARD_COUNT_IN_ONE_ROW}
							lines={[
								{ text: t('nextHand.headlineStart') },
								{ text: t('nextHand.headlineEnd'), color: 'actionPrimary' },
							]}
						/>
					</View>
					<PreviewGrid slots={slots} stackProgress={stackProgress} onSwap={actions.swapCard} />
					<Animated.View style={[styles.choices, fadeStyle]}>
						<PreviewNotes
							date={date}
							cards={cards}
							excessMin={-getRemainingMin(tables, cards)}
							swapDisabledReason={swapDisabledReasons.find(reason => reason !== null)}
						/>
						<Section title={plans.length > 0 ? t('nextHand.alsoPlanned') : undefined}>
							{plans.slice(0, MAX_PLAN_ROW_COUNT).map(card => (
								<PickRow key={card.id} card={card} date={date} onPick={pickCard} />
							))}
							{canPick && (
								<Row
									icon="layer-group"
									label={t('nextHand.pickFromDeck')}
									note={hiddenPlanCount > 0 && t('nextHand.morePlanned', { count: hiddenPlanCount })}
									trailing={<Icon name="chevron-right" size={15} />}
									onPress={() => setIsSheetOpen(true)}
								/>
							)}
							{isKept && (
								<Row
									icon="rotate-left"
									label={t('nextHand.clear')}
									note={t('nextHand.clearNote')}
									onPress={() => void actions.clearKeptHand()}
								/>
							)}
						</Section>
					</Animated.View>
				</ScreenScrollView>
			</View>
			<SegmentBar roundEdge="bottom">
				<ActionButton
					label={hasMinutes ? `${keepLabel} · ${formatDuration(usedMin)}` : keepLabel}
					onPress={() => void startKeeping()}
				/>
			</SegmentBar>
			{pickSheet}
		</>
	);
}

/** Previews tomorrow's deal, and lets the user change and keep it. */
export function NextHandScreen() {
	const { t, today, formatDate } = useFormatter();
	const date = addDays(today, 1);
	return (
		<Screen>
			<BackHeader
				title={t('common.tomorrow')}
				detail={formatDate(date)}
				backIcon="xmark"
				backLabel={t('common.close')}
			/>
			<NextHand key={date} date={date} />
		</Screen>
	);
}

const styles = StyleSheet.create({
	body: { flex: 1 },
	inert: { pointerEvents: 'none' },
	headline: { paddingHorizontal: SPACING.groupGap, paddingVertical: SPACING.segmentGap },
	choices: { gap: SPACING.groupGap },
	notes: { gap: SPACING.segmentGap, paddingHorizontal: SPACING.groupGap },
});
