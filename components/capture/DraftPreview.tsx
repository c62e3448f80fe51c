import { useDeferredValue } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ReminderNotice } from '@/components/reminders/ReminderNotice';
import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import { useAppContext } from '@/hooks/useAppContext';
import type { QuickAdd } from '@/hooks/useQuickAdd';
import { useTranslator } from '@/hooks/useTranslator';
import { getCardFields } from '@/lib/quickAdd/draft';
import { updateDraft } from '@/services/capture/drafts';
import { SIZES, SPACING } from '@/styles/tokens';
import type { QuickAddDraft } from '@/types/quickAdd';

import { CardPreview } from './CardPreview';
import { DraftChips, EarlierDraftChips } from './DraftChips';
import { DraftNote } from './DraftNote';

interface CardCountChoiceProps {
	/** The accessible name of the group. */
	label: string;
	severalLabel: string;
	isSeveral: boolean;
	onSelect: (isSeveral: boolean) => void;
}

function CardCountChoice({ label, severalLabel, isSeveral, onSelect }: CardCountChoiceProps) {
	const t = useTranslator();
	return (
		<View style={styles.block}>
			<SegmentedChoice
				label={label}
				choices={[
					{ value: 'one', label: t('capture.oneCard') },
					{ value: 'several', label: severalLabel },
				]}
				value={isSeveral ? 'several' : 'one'}
				fill="surface"
				selectedFill="actionSplit"
				onSelect={value => onSelect(value === 'several')}
			/>
		</View>
	);
}

interface SentencePreviewProps {
	quickAdd: QuickAdd;
	onChangeText: (text: string) => void;
}

/** What the draft reads as when it is not a list: one card, or the cards that it offers. */
function SentencePreview({ quickAdd, onChangeText }: SentencePreviewProps) {
	const t = useTranslator();
	const context = useAppContext();
	const { draft, result, acceptedOffers } = quickAdd;
	// The switch applies to all offered cards, and the latest time of day is the one that closing can affect.
	const getTime = (card: typeof result) => card.plannedTime ?? '';
	const latestCard = acceptedOffers.reduce(
		(latest, card) => (getTime(card) >= getTime(latest) ? card : latest),
		acceptedOffers[0] ?? result,
	);
	return (
		<>
			{result.offeredCards && (
				<CardCountChoice
					label={t('capture.offerMode')}
					severalLabel={t('capture.offeredCards', { count: result.offeredCards.length })}
					isSeveral={acceptedOffers.length > 0}
					onSelect={isSeveral => updateDraft(context, { isOfferDeclined: !isSeveral })}
				/>
			)}
			{acceptedOffers.map((card, index) => (
				<CardPreview key={index} card={card} showsFields />
			))}
			{acceptedOffers.length === 0 && result.title !== '' && <CardPreview card={result} />}
			<DraftChips quickAdd={quickAdd} onChangeText={onChangeText} />
			{acceptedOffers.length === 0 && <DraftNote draft={draft} result={result} />}
			<ReminderNotice
				schedule={{
					...getCardFields(latestCard),
					repeatsReminder: false,
					ignoresClosingTime: draft.ignoresClosingTime,
				}}
				frequency={latestCard.rule?.freq}
				onChange={changes => updateDraft(context, changes)}
			/>
		</>
	);
}

interface DraftPreviewProps extends SentencePreviewProps {
	clearedDraft: QuickAddDraft | null;
}

/** The scrolling part of the sheet. A line of a list is parsed when its row renders, so a long list stays quick. */
export function DraftPreview({ quickAdd: latestQuickAdd, clearedDraft, onChangeText }: DraftPreviewProps) {
	// A typed character shows first, and the preview follows in an interruptible render.
	const quickAdd = useDeferredValue(latestQuickAdd);
	const t = useTranslator();
	const context = useAppContext();
	const { draft, lines, isCardPerLine } = quickAdd;
	// The second line of a shared page is its URL.
	const isList = lines.length > (draft.pageTitle ? 2 : 1) || isCardPerLine;
	return (
		<FlatList
			data={isCardPerLine ? lines : []}
			renderItem={({ item }) => <CardPreview card={quickAdd.readLine(item)} showsFields />}
			ListHeaderComponent={
				<>
					{isList && (
						<CardCountChoice
							label={t('capture.lineMode')}
							severalLabel={t('capture.cardPerLine')}
							isSeveral={isCardPerLine}
							onSelect={isSeveral => updateDraft(context, { isCardPerLine: isSeveral })}
						/>
					)}
					{!isCardPerLine && <SentencePreview quickAdd={quickAdd} onChangeText={onChangeText} />}
				</>
			}
			ListFooterComponent={<EarlierDraftChips drafts={quickAdd.earlierDrafts} clearedDraft={clearedDraft} />}
			windowSize={3}
			alwaysBounceVertical={false}
			keyboardShouldPersistTaps="always"
			indicatorStyle="white"
			style={styles.list}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	list: { flexGrow: 0, marginVertical: -SPACING.segmentGap },
	content: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingVertical: SPACING.segmentGap },
	block: { paddingBottom: SPACING.segmentGap },
});
