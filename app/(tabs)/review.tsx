import { ReviewSummary } from '@/components/review/ReviewSummary';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';

export default function ReviewScreen() {
	const t = useTranslator();
	const { today, formatDate } = useFormatter();
	return (
		<Screen isTab>
			<TabHeader title={t('review.title')} detail={formatDate(today)} />
			<ReviewSummary />
		</Screen>
	);
}
