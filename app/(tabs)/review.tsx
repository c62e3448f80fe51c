import { useTranslation } from 'react-i18next';

import { ReviewSummary } from '@/components/review/ReviewSummary';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useFormatter } from '@/hooks/useFormatter';

export default function ReviewScreen() {
	const { t } = useTranslation();
	const { today, formatDate } = useFormatter();
	return (
		<Screen isTab>
			<TabHeader title={t('review.title')} detail={formatDate(today)} />
			<ReviewSummary />
		</Screen>
	);
}
