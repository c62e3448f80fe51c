import { useTranslation } from 'react-i18next';

import { CheckMark } from '@/components/ui/Checkbox';
import { Chip } from '@/components/ui/Chip';
import { DetailRow } from '@/components/ui/DetailRow';
import { PriorityDots } from '@/components/ui/PriorityDots';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { getDueDate } from '@/lib/cards/deadline';
import { describeRuleBriefly } from '@/lib/recurrence/describeRule';
import type { Card } from '@/types/card';
import type { RowSet } from '@/types/tables';

import { shortenQuotation } from './describeImportError';

const SAMPLE_CARD_COUNT = 5;

function SampleCardRow({ card, rows }: { card: Card; rows: RowSet }) {
	const { t } = useTranslation();
	const { formatDateTime, formatRelativeDate, formatTime, locale } = useFormatter();
	const rule = rows.rules.find(({ id }) => id === card.ruleId);
	const steps = rows.steps.filter(step => step.cardId === card.id);
	const doneCount = steps.filter(step => step.done).length;
	const dueDate = getDueDate(card);
	const details = [
		...(rule
			? [describeRuleBriefly(rule, locale), card.plannedTime && formatTime(card.plannedTime)]
			: [card.plannedDate && formatDateTime(card.plannedDate, card.plannedTime)]),
		steps.length > 0 && t('importing.preview.stepProgress', { doneCount, stepCount: steps.length }),
		card.tags.map(tag => `#${tag}`).join(' '),
	];
	return (
		<DetailRow
			leading={<CheckMark isChecked={card.status === 'done'} />}
			title={card.title}
			detail={shortenQuotation(details.filter(Boolean).join(' · '))}
			trailing={
				<>
					{dueDate && <Chip label={formatRelativeDate(dueDate)} isUpperCase />}
					<PriorityDots priority={card.priority} />
				</>
			}
		/>
	);
}

/** Shows how the first cards of an import were read, open ones first. */
export function SampleCards({ rows }: { rows: RowSet }) {
	const { t } = useTranslation();
	const openCards = rows.cards.filter(card => card.status === 'open' && card.occurrenceDate === null);
	const cards = (openCards.length > 0 ? openCards : rows.cards).slice(0, SAMPLE_CARD_COUNT);
	return (
		<Section title={t('importing.preview.firstCards')}>
			{cards.map(card => (
				<SampleCardRow key={card.id} card={card} rows={rows} />
			))}
		</Section>
	);
}
