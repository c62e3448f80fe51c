import { useDeferredValue, useState } from 'react';

import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeferredTables } from '@/hooks/useDeferredTables';
import { useFormatter } from '@/hooks/useFormatter';
import { useMoment } from '@/hooks/useMoment';
import { summarizeHand } from '@/lib/deal/hand';
import { selectIsClosed } from '@/store/selectors';

import { EmptyHand } from './EmptyHand';
import { HandStatusBar } from './HandStatusBar';
import { HandView } from './HandView';
import { TodayBanner } from './TodayBanner';
import { type TodaySectionProps, type TodaySheet, TodaySheets } from './TodaySheets';

function TodaySections(props: TodaySectionProps) {
	const { tables, now, onOpenSheet } = props;
	const { openCards } = summarizeHand(tables, now.planningDate);
	const [topCard] = openCards;
	return (
		<>
			<HandStatusBar {...props} />
			<TodayBanner {...props} />
			{topCard ? (
				<HandView key={now.planningDate} topCard={topCard} cards={openCards} onOpenSheet={onOpenSheet} />
			) : (
				<EmptyHand {...props} />
			)}
		</>
	);
}

/**
 * The counters, the banner and the hand follow a write together, in one interruptible render. A swipe does not wait for
 * it: by then the card has left and the next one has moved up, on the UI thread.
 */
function DeferredSections({ onOpenSheet }: Pick<TodaySectionProps, 'onOpenSheet'>) {
	const tables = useDeferredTables(currentTables => currentTables);
	const now = useDeferredValue(useMoment());
	return <TodaySections tables={tables} now={now} onOpenSheet={onOpenSheet} />;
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
			<DeferredSections onOpenSheet={setSheet} />
			{sheet && <TodaySheets sheet={sheet} onChange={setSheet} />}
		</Screen>
	);
}
