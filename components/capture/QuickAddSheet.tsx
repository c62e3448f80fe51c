import { useRoute, useRouter } from 'expo-router';
import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Sheet } from '@/components/ui/Sheet';
import type { TextInputHandle } from '@/components/ui/TextInput';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useDictation } from '@/hooks/useDictation';
import { useGoBack } from '@/hooks/useGoBack';
import { type DefaultPlan, useQuickAdd } from '@/hooks/useQuickAdd';
import { useTranslator } from '@/hooks/useTranslator';
import { isValidLocalDate } from '@/lib/dates/localDate';
import { isValidLocalTime } from '@/lib/dates/localTime';
import { createDraft } from '@/lib/quickAdd/draft';
import { openDraft, updateDraft } from '@/services/capture/drafts';
import { selectIsClosed } from '@/store/selectors';
import { SPACING } from '@/styles/tokens';
import type { QuickAddDraft } from '@/types/quickAdd';

import { DraftInput } from './DraftInput';
import { DraftPreview } from './DraftPreview';

/** Below this window width, four buttons leave no room for "Add to deck". */
const MIN_FULL_LABEL_WIDTH = 360;

/** Copies the route's `text` into the draft once for each `delivery`, and returns its valid `date` and `time`. */
function useQuickAddParams(): DefaultPlan {
	const context = useAppContext();
	// useLocalSearchParams decodes values a second time, which would turn the %20 of a shared URL into a space.
	const params: Record<string, unknown> = { ...useRoute().params };
	const { text, source, delivery, date, time } = params;

	useLayoutEffect(() => {
		if (typeof text !== 'string' || text === '') return;
		openDraft(context, createDraft(text, source === 'share' ? 'share' : 'shortcut'));
	}, [context, text, source, delivery]);

	if (typeof date !== 'string' || !isValidLocalDate(date)) return {};
	return { defaultDate: date, defaultTime: typeof time === 'string' && isValidLocalTime(time) ? time : undefined };
}

function QuickAddForm({ defaultPlan }: { defaultPlan: DefaultPlan }) {
	const t = useTranslator();
	const context = useAppContext();
	const router = useRouter();
	const inputRef = useRef<TextInputHandle>(null);
	const quickAdd = useQuickAdd(defaultPlan);
	const { draft, result, cardCount, isCardPerLine } = quickAdd;
	const { isListening, toggleDictation, cancelDictation } = useDictation();
	const isClosed = useAppStore(selectIsClosed);
	const isNarrow = useWindowDimensions().width < MIN_FULL_LABEL_WIDTH;
	const [clearedDraft, setClearedDraft] = useState<QuickAddDraft | null>(null);
	if (clearedDraft && draft.text !== '') setClearedDraft(null);
	const missingTitleReason = isCardPerLine || result.title ? null : t('capture.needsTitle');

	function changeText(text: string) {
		cancelDictation();
		updateDraft(context, { text });
		inputRef.current?.focus();
	}

	function clearText() {
		changeText('');
		setClearedDraft(draft);
	}

	async function addCards({ addsToHand = false } = {}) {
		cancelDictation();
		const cardIds = await quickAdd.addCards(addsToHand);
		inputRef.current?.focus();
		return cardIds;
	}

	async function addAndEditCard() {
		const [cardId] = await addCards();
		if (cardId) router.replace({ pathname: '/card/[id]', params: { id: cardId } });
	}

	return (
		<>
			<DraftInput
				ref={inputRef}
				text={draft.text}
				isListening={isListening}
				onChangeText={changeText}
				onClear={clearText}
				onSubmit={() => addCards()}
			/>
			<DraftPreview quickAdd={quickAdd} clearedDraft={clearedDraft} onChangeText={changeText} />
			<SegmentBar roundEdge="bottom">
				<IconButton
					icon={isListening ? 'stop' : 'microphone'}
					label={t(isListening ? 'capture.stopListening' : 'capture.dictate')}
					color={isListening ? 'onAccent' : 'actionFocus'}
					fill={isListening ? 'actionFocus' : 'surface'}
					onPress={toggleDictation}
				/>
				{cardCount === 1 && (
					<IconButton
						icon="sliders"
						label={t('capture.openEditor')}
						disabledReason={missingTitleReason}
						onPress={addAndEditCard}
					/>
				)}
				<SegmentButton
					label={t('capture.addToHand')}
					text={t('capture.hand')}
					color="actionPrimary"
					fill="surface"
					disabledReason={isClosed ? t('errors.validation.handClosed') : missingTitleReason}
					onPress={() => addCards({ addsToHand: true })}
					style={styles.handButton}
				/>
				<ActionButton
					label={cardCount > 1 ? t('capture.addMany', { count: cardCount }) : t('capture.add')}
					text={isNarrow && cardCount === 1 ? t('capture.addShort') : undefined}
					disabledReason={missingTitleReason}
					onPress={() => addCards()}
				/>
			</SegmentBar>
		</>
	);
}

export function QuickAddSheet() {
	const t = useTranslator();
	const goBack = useGoBack();
	const defaultPlan = useQuickAddParams();
	return (
		<Sheet title={t('capture.title')} isTitleHidden isScrollable={false} onClose={goBack}>
			<QuickAddForm defaultPlan={defaultPlan} />
		</Sheet>
	);
}

const styles = StyleSheet.create({
	handButton: { flexGrow: 0, flexShrink: 0, flexBasis: 'auto', paddingHorizontal: SPACING.groupGap },
});
