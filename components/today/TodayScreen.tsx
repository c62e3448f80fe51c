import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { summarizeHand } from '@/lib/deal/hand';
import { selectIsClosed } from '@/store/selectors';

import { EmptyHand } from './EmptyHand';
import { HandStatusBar } from './HandStatusBar';
import { HandView } from './HandView';
import { TodayBanner } from './TodayBanner';
import { type TodaySheet, TodaySheets } from './TodaySheets';

/** It subscribes to the hand itself, so that a swipe does not render the rest of the screen. */
function HandArea({ onOpenSheet }: { onOpenSheet: (sheet: TodaySheet) => void }) {
	const { today } = useFormatter();
	const openCards = useAppStore(useShallow(state => summarizeHand(state.tables, state.planningDate).openCards));
	const [topCard] = openCards;
	if (!topCard) return <EmptyHand onOpenSheet={onOpenSheet} />;
	return <HandView key={today} topCard={topCard} cards={openCards} onOpenSheet={onOpenSheet} />;
}

export function TodayScreen() {
	const { t, today, formatDate } = useFormatter();
	const isClosed = useAppStore(selectIsClosed);
	const [sheet, setSheet] = useState<TodaySheet | null>(null);

	return (
		<Screen isTab>
			<TabHeader
				title={t('common.today')}
				detail={isClosed ? t('today.closed') : formatDate(today)}
				detailIcon={isClosed ? 'moon' : undefined}
			/>
			<HandStatusBar onOpenSheet={setSheet} />
			<TodayBanner onOpenSheet={setSheet} />
			<HandArea onOpenSheet={setSheet} />
			{sheet && <TodaySheets sheet={sheet} onChange={setSheet} />}
		</Screen>
	);
}
