import { CardRow } from '@/components/deck/CardRow';
import { Section } from '@/components/ui/Section';
import { useTranslator } from '@/hooks/useTranslator';
import type { CardRelations } from '@/lib/format/describeCard';
import type { Card } from '@/types/card';
import type { RowSet } from '@/types/tables';

const SAMPLE_CARD_COUNT = 5;

function getRelations(card: Card, rows: RowSet): Partial<CardRelations> {
	const steps = rows.steps.filter(step => step.cardId === card.id);
	return {
		rule: rows.rules.find(rule => rule.id === card.ruleId),
		stepCount: steps.length,
		doneStepCount: steps.filter(step => step.done).length,
	};
}

/** Shows how the first cards of an import were read, open ones first. */
export function SampleCards({ rows }: { rows: RowSet }) {
	const t = useTranslator();
	const openCards = rows.cards.filter(card => card.status === 'open' && card.occurrenceDate === null);
	const cards = (openCards.length > 0 ? openCards : rows.cards).slice(0, SAMPLE_CARD_COUNT);
	return (
		<Section title={t('importing.preview.firstCards')}>
			{cards.map(card => (
				<CardRow key={card.id} card={card} relations={getRelations(card, rows)} leading={null} onPress={null} />
			))}
		</Section>
	);
}
