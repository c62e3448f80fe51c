import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { TriageBanner } from '@/components/triage/TriageBanner';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { summarizeHand } from '@/lib/deal/hand';
import { selectIsClosed } from '@/store/selectors';

import { EmptyHand } from './EmptyHand';
import { HandStatusBar } from './HandStatusBar';
import { HandView } from './HandView';

export function TodayScreen() {
	const { t } = useTranslation();
	const { today, formatDate } = useFormatter();
	const isClosed = useAppStore(selectIsClosed);
	const openCards = useAppStore(useShallow(state => summarizeHand(state.tables, state.date).openCards));
	const [topCard] = openCards;

	return (
		<Screen isTab>
			<TabHeader
				title={t('common.today')}
				detail={isClosed ? t('today.closed') : formatDate(today)}
				detailIcon={isClosed ? 'moon' : undefined}
			/>
			<HandStatusBar />
			<TriageBanner />
			{topCard ? <HandView key={today} topCard={topCard} cards={openCards} /> : <EmptyHand />}
		</Screen>
	);
}
