import { findLocationReminder, listSteps } from '@/lib/cards/findCard';
import { summarizeHand } from '@/lib/deal/hand';
import { listCardsInRange } from '@/lib/deck/listCardsInRange';
import { listDeckCards, listSnoozedCards } from '@/lib/deck/listOpenCards';
import { listDeletedCards } from '@/services/cards/softDeleteCard';

/** Returns what each screen lists, as text without ids. The released version wrote `visible.json` with it. */
export async function readVisibleState(app) {
	const rows = await app.readRows();
	const describeCard = card =>
		app.select((tables, today) => {
			const storedSteps = rows.steps.filter(step => step.cardId === card.id);
			const steps = card.status === 'open' ? listSteps(tables, today, card) : storedSteps;
			return [
				card.title,
				card.plannedDate,
				card.plannedTime,
				card.dueAt && `due ${card.dueAt}`,
				card.snoozeUntil && `snoozed until ${card.snoozeUntil}`,
				card.doneDate && `done ${card.doneDate}`,
				card.priority && `priority ${card.priority}`,
				card.notes,
				...card.tags,
				...steps.map(step => `[${step.done ? 'x' : ' '}] ${step.text}`),
				card.status === 'open' && findLocationReminder(tables, today, card)?.label,
				...rows.focusSessions.filter(session => session.cardId === card.id).map(({ minutes }) => `${minutes} min`),
			]
				.filter(Boolean)
				.join(' | ');
		});
	const describeCards = cards => cards.map(describeCard).sort();
	return {
		hand: app.select(summarizeHand).openCards.map(describeCard),
		deck: describeCards(app.select(listDeckCards)),
		snoozed: describeCards(app.select(listSnoozedCards)),
		calendar: describeCards(app.select((tables, today) => listCardsInRange(tables, today, '2026-12-01', '2027-02-14'))),
		done: describeCards(rows.cards.filter(card => card.status === 'done')),
		deleted: describeCards(await listDeletedCards(app.context)),
	};
}
