import { useRouter } from 'expo-router';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentBar } from '@/components/ui/SegmentBar';
import type { TextInputHandle } from '@/components/ui/TextInput';
import { useAppContext } from '@/hooks/useAppContext';
import { useDictation } from '@/hooks/useDictation';
import { type DefaultPlan, useQuickAdd } from '@/hooks/useQuickAdd';
import { useTranslator } from '@/hooks/useTranslator';
import { updateDraft } from '@/services/capture/drafts';
import { SIZES, SPACING } from '@/styles/tokens';

import { DraftChips } from './DraftChips';
import { DraftInput } from './DraftInput';
import { DraftNote } from './DraftNote';
import { LineModeChoice, LinePreviewList } from './LineMode';

export function QuickAddForm({ defaultPlan }: { defaultPlan: DefaultPlan }) {
	const t = useTranslator();
	const context = useAppContext();
	const router = useRouter();
	const inputRef = useRef<TextInputHandle>(null);
	const quickAdd = useQuickAdd(defaultPlan);
	const { draft, result, lineCount, isCardPerLine } = quickAdd;
	const { isListening, toggleDictation, cancelDictation } = useDictation();
	const missingTitleReason = isCardPerLine || result.title ? null : t('capture.needsTitle');

	function changeText(text: string) {
		cancelDictation();
		updateDraft(context, { text });
		inputRef.current?.focus();
	}

	async function addCards() {
		cancelDictation();
		const cardIds = await quickAdd.addCards();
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
				onSubmit={addCards}
			/>
			<ScrollView
				alwaysBounceVertical={false}
				keyboardShouldPersistTaps="always"
				indicatorStyle="white"
				style={styles.details}
				contentContainerStyle={styles.detailsContent}
			>
				{lineCount > 1 && <LineModeChoice isCardPerLine={isCardPerLine} />}
				{isCardPerLine ? (
					<LinePreviewList previews={quickAdd.linePreviews} lineCount={lineCount} />
				) : (
					<>
						<DraftChips
							draft={draft}
							earlierDrafts={quickAdd.earlierDrafts}
							result={result}
							onRemoveToken={quickAdd.removeToken}
							onChangeText={changeText}
						/>
						<DraftNote draft={draft} result={result} />
					</>
				)}
			</ScrollView>
			<SegmentBar roundEdge="bottom">
				<IconButton
					icon={isListening ? 'stop' : 'microphone'}
					label={t(isListening ? 'capture.stopListening' : 'capture.dictate')}
					color={isListening ? 'onAccent' : 'actionFocus'}
					fill={isListening ? 'actionFocus' : 'surface'}
					onPress={toggleDictation}
				/>
				{!isCardPerLine && (
					<IconButton
						icon="sliders"
						label={t('capture.openEditor')}
						disabledReason={missingTitleReason}
						onPress={addAndEditCard}
					/>
				)}
				<ActionButton
					label={isCardPerLine ? t('capture.addMany', { count: lineCount }) : t('capture.add')}
					disabledReason={missingTitleReason}
					onPress={addCards}
				/>
			</SegmentBar>
		</>
	);
}

const styles = StyleSheet.create({
	details: { flexGrow: 0, marginVertical: -SPACING.segmentGap },
	detailsContent: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
