import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteScopeDialog } from '@/components/series/ScopeDialogs';
import { SnoozeSheet } from '@/components/today/SnoozeSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useAppContext } from '@/hooks/useAppContext';
import type { CardForm } from '@/hooks/useCardForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useOpenFocus } from '@/hooks/useOpenFocus';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { isOccurrence, isTemplate } from '@/lib/cards/cardState';
import { getHandCardIds } from '@/lib/deal/hand';
import { type ActionResult, isSuccess } from '@/services/actions/runAction';
import { completeCard, reopenCard } from '@/services/cards/completeCard';
import { restoreCard, softDeleteCard } from '@/services/cards/softDeleteCard';
import { addCardToHand } from '@/services/hand/addCardToHand';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';
import type { DeleteScope } from '@/types/recurrence';

export function CardActions({ card, cardForm }: { card: Card; cardForm: CardForm }) {
	const t = useTranslator();
	const context = useAppContext();
	const goBack = useGoBack();
	const openFocus = useOpenFocus();
	const isInHand = useTables((tables, today) => getHandCardIds(tables, today).includes(card.id));
	const [openSheet, setOpenSheet] = useState<'snooze' | 'deleteScope' | null>(null);

	async function runAfterSave(action: () => unknown) {
		if ((await cardForm.saveForm()) === 'saved') await action();
	}

	async function runAndLeave(action: () => Promise<ActionResult<unknown>>) {
		if (isSuccess(await action())) goBack();
	}

	function deleteInScope(scope: DeleteScope) {
		setOpenSheet(null);
		void runAndLeave(async () => {
			await cardForm.saveWithoutPrompt();
			const result = await softDeleteCard(context, card.id, scope);
			if (isSuccess(result)) cardForm.discardChanges();
			return result;
		});
	}

	if (card.status === 'burned') {
		return (
			<SegmentBar roundEdge="bottom">
				<ActionButton
					label={t('editor.restore')}
					icon="rotate-left"
					variant="outline"
					color="actionComplete"
					onPress={() => void runAfterSave(() => restoreCard(context, card.id))}
				/>
			</SegmentBar>
		);
	}
	if (isTemplate(card)) return null;

	const isOpen = card.status === 'open';
	return (
		<View style={styles.actions}>
			{isOpen && (
				<SegmentBar>
					<SegmentButton
						label={t('today.focus')}
						icon="stopwatch"
						iconColor="actionFocus"
						onPress={() => void runAfterSave(() => openFocus(card.id))}
					/>
					<SegmentButton
						label={t('today.snooze')}
						icon="moon"
						iconColor="actionSnooze"
						onPress={() => void runAfterSave(() => setOpenSheet('snooze'))}
					/>
					<SegmentButton
						label={t(isInHand ? 'editor.inHand' : 'editor.addToHand')}
						text={isInHand ? undefined : t('editor.addToHandShort')}
						icon={isInHand ? 'clone' : 'plus'}
						iconColor="actionPrimary"
						disabledReason={isInHand ? t('editor.alreadyInHand') : null}
						onPress={() => void runAfterSave(() => addCardToHand(context, card.id))}
					/>
				</SegmentBar>
			)}
			<SegmentBar roundEdge="bottom">
				<ActionButton
					label={t('editor.burn')}
					icon="fire"
					variant="outline"
					color="actionDelete"
					onPress={() => (isOpen && isOccurrence(card) ? setOpenSheet('deleteScope') : deleteInScope('single'))}
				/>
				{isOpen ? (
					<ActionButton
						label={t('editor.complete')}
						icon="check"
						variant="outline"
						color="actionComplete"
						onPress={() => void runAfterSave(() => runAndLeave(() => completeCard(context, card.id)))}
					/>
				) : (
					<ActionButton
						label={t('editor.reopen')}
						icon="rotate-left"
						variant="outline"
						onPress={() => void runAfterSave(() => reopenCard(context, card.id))}
					/>
				)}
			</SegmentBar>
			{openSheet === 'snooze' && <SnoozeSheet card={card} onClose={() => setOpenSheet(null)} />}
			{openSheet === 'deleteScope' && <DeleteScopeDialog onSelect={deleteInScope} onClose={() => setOpenSheet(null)} />}
		</View>
	);
}

const styles = StyleSheet.create({
	actions: { gap: SPACING.segmentGap },
});
