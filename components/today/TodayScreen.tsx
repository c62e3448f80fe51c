import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { TriageBanner } from '@/components/triage/TriageBanner';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { summarizeHand } from '@/lib/deal/hand';
import { selectIsClosed } from '@/store/selectors';

import type { ToolSheet } from './CardToolBar';
import { EmptyHand } from './EmptyHand';
import { HandStatusBar } from './HandStatusBar';
import { HandView } from './HandView';
import { SnoozeSheet } from './SnoozeSheet';
import { SplitSheet } from './SplitSheet';

export function TodayScreen() {
	const t = useTranslator();
	const { today, formatDate } = useFormatter();
	const isClosed = useAppStore(selectIsClosed);
	const openCards = useAppStore(useShallow(state => summarizeHand(state.tables, state.planningDate).openCards));
	const [topCard] = openCards;
	// A sheet stays open, on the card for which it opened, when midnight replaces the hand.
	const [sheet, setSheet] = useState<ToolSheet | null>(null);
	const closeSheet = () => setSheet(null);

	return (
		<Screen isTab>
			<TabHeader
				title={t('common.today')}
				detail={isClosed ? t('today.closed') : formatDate(today)}
				detailIcon={isClosed ? 'moon' : undefined}
			/>
			<HandStatusBar />
			<TriageBanner />
			{topCard ? <HandView key={today} topCard={topCard} cards={openCards} onOpenSheet={setSheet} /> : <EmptyHand />}
			{sheet?.name === 'snooze' && <SnoozeSheet card={sheet.card} onClose={closeSheet} />}
			{sheet?.name === 'split' && <SplitSheet card={sheet.card} onClose={closeSheet} />}
		</Screen>
	);
}
