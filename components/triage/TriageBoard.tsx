import { useRouter } from 'expo-router';
import { useState } from 'react';

import { DelegateSheet } from '@/components/deck/DelegateSheet';
import { resetCardPosition } from '@/components/stack/animations';
import { CardStack } from '@/components/stack/CardStack';
import { isMotionIdle } from '@/components/stack/useCardMotion';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeadlineNote } from '@/hooks/useDeadlineNote';
import { useTranslator } from '@/hooks/useTranslator';
import { addDays } from '@/lib/dates/localDate';
import { dismissToast } from '@/services/actions/toasts';
import { completeCard } from '@/services/cards/completeCard';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { keepCard, planCardForToday, scheduleCard } from '@/services/triage/triageCard';
import type { Card } from '@/types/card';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { TriageAction, TriageBoxAction, TriageSource } from '@/types/triage';

import { BurnOverlay } from './BurnOverlay';
import { TriageBox } from './TriageBox';
import { TriageCard } from './TriageCard';
import { TRIAGE_STYLES } from './triageStyles';
import { useTriageDrag } from './useTriageDrag';

const CARD_WIDTH_RATIO = 0.74;

interface TriageBoardProps {
	source: TriageSource;
	topCard: Card;
	/** The cards still to sort, `topCard` first. */
	cards: readonly Card[];
	onChoose: (card: Card, action: TriageAction | null) => void;
}

/** The stack between the four boxes, above Keep and Done. */
export function TriageBoard({ source, topCard, cards, onChoose }: TriageBoardProps) {
	const t = useTranslator();
	const context = useAppContext();
	const router = useRouter();
	const today = useAppStore(state => state.planningDate);
	const getDeadlineNote = useDeadlineNote(topCard);
	const [openSheet, setOpenSheet] = useState<'schedule' | 'delegate' | null>(null);
	const { motion, gesture, dropCard, target, boxProgress, burnProgress } = useTriageDrag(topCard.id, handleDrop);

	async function handleDrop(action: TriageAction) {
		onChoose(topCard, action);
		if (action === 'schedule' || action === 'delegate') return showSheet(action);
		const services = {
			doNow: () => planCardForToday(context, topCard.id),
			burn: () => softDeleteCard(context, topCard.id),
			keep: () => keepCard(context, topCard.id, source),
			complete: () => completeCard(context, topCard.id),
		};
		const { status } = await services[action]();
		if (status !== 'saved') resetCardPosition(motion);
	}

	function showSheet(action: 'schedule' | 'delegate') {
		// Undoing the previous action would put another card under the sheet.
		const { toast } = context.store.getState();
		if (toast) dismissToast(context, toast.id);
		setOpenSheet(action);
	}

	function confirmSchedule(date: LocalDate, time: LocalTime | null) {
		setOpenSheet(null);
		void scheduleCard(context, topCard.id, date, time);
	}

	function openCard() {
		if (!isMotionIdle(motion)) return;
		// An edit must not count as the action of a sheet that was cancelled.
		onChoose(topCard, null);
		router.navigate({ pathname: '/card/[id]', params: { id: topCard.id } });
	}

	const renderBox = (action: TriageBoxAction) => (
		<TriageBox action={action} target={target} progress={boxProgress} onPress={() => dropCard(action)} />
	);
	const renderButton = (action: 'keep' | 'complete') => (
		<SegmentButton
			label={t(`triage.actions.${action}`)}
			icon={TRIAGE_STYLES[action].icon}
			iconColor={TRIAGE_STYLES[action].color}
			fill="surface"
			onPress={() => dropCard(action)}
		/>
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
				renderCard={(card, size) => <TriageCard card={card} source={source} size={size} onOpen={openCard} />}
				overlay={<BurnOverlay progress={burnProgress} />}
			/>
			<SegmentBar>
				{renderBox('delegate')}
				{renderBox('burn')}
			</SegmentBar>
			<SegmentBar roundEdge="bottom">
				{renderButton('keep')}
				{renderButton('complete')}
			</SegmentBar>
			{openSheet === 'schedule' && (
				<DatePickerSheet
					hasTime
					title={t('triage.scheduleTitle')}
					subject={topCard.title}
					initialDate={addDays(today, 1)}
					minimumDate={today}
					getNote={getDeadlineNote}
					onConfirm={confirmSchedule}
					onClose={() => setOpenSheet(null)}
				/>
			)}
			{openSheet === 'delegate' && <DelegateSheet card={topCard} onClose={() => setOpenSheet(null)} />}
		</>
	);
}
