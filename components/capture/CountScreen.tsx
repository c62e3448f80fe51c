import { useRouter } from 'expo-router';

import { useAnnouncement } from '@/components/ui/announcements';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { summarizeHand } from '@/lib/deal/hand';

/** The answer to the count link. */
export function CountScreen() {
	const t = useTranslator();
	const router = useRouter();
	const { openCards, doneCards } = useTables(summarizeHand);
	const [topCard] = openCards;
	const title = topCard ? t('today.status.leftLabel', { count: openCards.length }) : t('today.empty.title');
	const emptyMessage =
		doneCards.length > 0 ? t('capture.count.allDone', { count: doneCards.length }) : t('capture.count.noneDealt');

	useAnnouncement(title, { includesInitialText: true });

	return (
		<Screen>
			<BackHeader title={t('common.today')} backIcon="xmark" backLabel={t('common.close')} />
			<EmptyState
				title={title}
				message={topCard ? t('capture.count.topCard', { title: topCard.title }) : emptyMessage}
				illustration={topCard ? 'hand' : 'handDone'}
				action={{ label: t('capture.openToday'), variant: 'fill', onPress: () => router.dismissTo('/') }}
			/>
		</Screen>
	);
}
