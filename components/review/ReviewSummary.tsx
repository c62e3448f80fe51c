import { useRouter } from 'expo-router';
import { useCallback, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentButton } from '@/components/ui/Segment';
import { useFormatter } from '@/hooks/useFormatter';
import { useReviewQuery } from '@/hooks/useReviewQuery';
import { useTranslator } from '@/hooks/useTranslator';
import { getYear } from '@/lib/dates/localMonth';
import type { AppContext } from '@/services/app/AppContext';
import { readDayReview, readYearReview } from '@/services/review/readReview';

import { DayTotals } from './DayTotals';
import { DoneCardRow } from './DoneCardRow';
import { ReviewError } from './ReviewError';
import { YearView } from './YearView';

/** More rows would push the year view off the screen. The history screen lists them all. */
const MAX_VISIBLE_CARD_COUNT = 5;

export function ReviewSummary() {
	const t = useTranslator();
	const { today } = useFormatter();
	const router = useRouter();
	// Null follows the current year across New Year.
	const [selectedYear, setSelectedYear] = useState<number | null>(null);
	const year = selectedYear ?? getYear(today);

	const { value, hasFailed, reload } = useReviewQuery(
		useCallback(
			async (context: AppContext) => ({
				day: await readDayReview(context, today, MAX_VISIBLE_CARD_COUNT),
				yearReview: await readYearReview(context, year, today),
			}),
			[today, year],
		),
	);
	if (hasFailed) return <ReviewError onRetry={reload} />;
	if (value === null) return null;

	const { day, yearReview } = value;
	if (yearReview.firstDate === null) {
		return (
			<EmptyState
				title={t('review.empty.title')}
				message={t('review.empty.message')}
				illustration="history"
				action={{ label: t('common.goToToday'), onPress: () => router.navigate('/') }}
			/>
		);
	}
	return (
		<ScreenScrollView>
			<Section>
				<DayTotals day={day} />
				{day.cards.map(card => (
					<DoneCardRow key={card.id} card={card} />
				))}
				{day.doneCount > day.cards.length && (
					<SegmentButton
						label={t('review.showAll', { count: day.doneCount })}
						color="textMuted"
						onPress={() => router.navigate({ pathname: '/history', params: { date: today } })}
					/>
				)}
			</Section>
			<YearView review={yearReview} onChangeYear={setSelectedYear} />
		</ScreenScrollView>
	);
}
