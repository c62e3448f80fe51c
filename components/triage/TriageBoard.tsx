import { useState } from 'react';

import { returnCard } from '@/components/stack/animations';
import { CardStack } from '@/components/stack/CardStack';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeadlineNote } from '@/hooks/useDeadlineNote';
import { useTranslator } from '@/hooks/useTranslator';
import { addDays } from '@/lib/dates/localDate';
import { type ActionResult, isSuccess } from '@/services/actions/runAction';
import { dismissToast } from '@/services/actions/toasts';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { delegateCard, planCardForToday, scheduleCard } from '@/services/triage/triageCard';
import type { Card } from '@/types/card';
import type { TriageAction } from '@/types/triage';

import { BurnOverlay } from './BurnOverlay';
import { DelegateSheet } from './DelegateSheet';
import { StaleCard } from './StaleCard';
import { TriageBox } from './TriageBox';
import { useTriageDrag } from './useTriageDrag';

const CARD_WIDTH_RATIO = 0.74;

interface TriageBoardProps {
	topCard: Card;
	/** The cards still to sort, `topCard` first. */
	cards: readonly Card[];
	onChoose: (cardId: string, action: TriageAction) => void;
}

/** The stack between the four boxes. */
export function TriageBoard({ topCard, cards, onChoose }: TriageBoardProps) {
	const t = useTranslator();
	const context = useAppContext();
	const today = useAppStore(state => state.planningDate);
	const getDeadlineNote = useDeadlineNote(topCard);
	const [openPicker, setOpenPicker] = useState<TriageAction | null>(null);
	const { motion, gesture, sendCard, target, boxProgress, burnProgress } = useTriageDrag(topCard.id, handleDrop);

	function handleDrop(action: TriageAction) {
		onChoose(topCard.id, action);
		if (action === 'doNow') void finishAction(planCardForToday(context, topCard.id));
		else if (action === 'burn') void finishAction(softDeleteCard(context, topCard.id));
		else showPicker(action);
	}

	function showPicker(action: TriageAction) {
		// Undoing the previous action would put another card under the picker.
		const { toast } = context.store.getState();
		if (toast) dismissToast(context, toast.id);
		setOpenPicker(action);
	}

	async function finishAction(pendingResult: Promise<ActionResult<unknown>>) {
		setOpenPicker(null);
		if (!isSuccess(await pendingResult)) returnCard(motion);
	}

	function cancelPicker() {
		setOpenPicker(null);
		returnCard(motion);
	}

	const renderBox = (action: TriageAction) => (
		<TriageBox action={action} target={target} progress={boxProgress} onPress={() => sendCard(action)} />
	);

	return (
		<>
			<SegmentBar>
				{renderBox('doNow')}
				{renderBox('schedule')}
			</SegmentBar>
			<CardStack
				cards={cards}
				motion={motion}
				gesture={gesture}
				maxWidthRatio={CARD_WIDTH_RATIO}
				renderCard={(card, size) => <StaleCard card={card} size={size} />}
				overlay={<BurnOverlay progress={burnProgress} />}
			/>
			<SegmentBar roundEdge="bottom">
				{renderBox('delegate')}
				{renderBox('burn')}
			</SegmentBar>
			{openPicker === 'schedule' && (
				<DatePickerSheet
					hasTime
					title={t('triage.scheduleTitle')}
					subject={topCard.title}
					initialDate={addDays(today, 1)}
					minimumDate={today}
					getNote={getDeadlineNote}
					onConfirm={(date, time) => void finishAction(scheduleCard(context, topCard.id, date, time))}
					onClose={cancelPicker}
				/>
			)}
			{openPicker === 'delegate' && (
				<DelegateSheet
					card={topCard}
					onConfirm={person => void finishAction(delegateCard(context, topCard.id, person))}
					onClose={cancelPicker}
				/>
			)}
		</>
	);
}
