import { summarizeHand } from '@/lib/deal/hand';
import { addDraftCards } from '@/services/capture/addDraftCards';
import { updateDraft } from '@/services/capture/drafts';
import { handleFinishLink } from '@/services/capture/finishLink';
import { handleNotificationAction } from '@/services/reminders/handleNotificationAction';
import { FAR_AWAY, movePhone, POST_OFFICE } from '@/test/support/reminders';
import { NOTIFICATION_ACTIONS } from '@/types/adapters/reminders';

const SHARED_TEXTS = ['Call Lin tomorrow 9am', '每天晚上十一点 吃药', 'Rent due Friday #home'];

/** Records in the model what the undo of an action on `cardId` reverts, and what the action did if it succeeded. */
async function trackCardAction({ app, model }, cardId, runAction, expectedStatus) {
	const { toast: previousToast } = app.state;
	const previousEntry = model.cards.get(cardId);
	await runAction();
	const { toast } = app.state;
	if (toast === previousToast || !toast?.undoChanges) return;
	model.recordUndo(toast.id, cardId, previousEntry);
	if (expectedStatus) model.setStatus(cardId, expectedStatus);
}

/** Actions that reach the app from elsewhere on the phone. */
export const EXTERNAL_ACTIONS = {
	async addSharedText({ context, model, random }) {
		updateDraft(context, { text: random.pickItem(SHARED_TEXTS), source: 'share' });
		for (const cardId of await addDraftCards(context)) model.setStatus(cardId, 'open');
	},

	async pressNotificationAction(world) {
		const { delivered } = world.app.fakes.notifier;
		if (delivered.length === 0) return;
		const { id: notificationId, body } = world.random.pickItem(delivered);
		const event = { action: world.random.pickItem(NOTIFICATION_ACTIONS), cardId: body.cardId, notificationId };
		const expectedStatus = event.action === 'complete' ? 'done' : undefined;
		await trackCardAction(world, body.cardId, () => handleNotificationAction(world.context, event), expectedStatus);
	},

	async openFinishLink(world) {
		const [topCard] = world.app.select(summarizeHand).openCards;
		if (topCard) await trackCardAction(world, topCard.id, () => handleFinishLink(world.context, false), 'done');
	},

	movePhone: ({ app, random }) => movePhone(app, random.pickItem([POST_OFFICE, FAR_AWAY])),
};
