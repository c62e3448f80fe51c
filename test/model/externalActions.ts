import { summarizeHand } from '@/lib/deal/hand';
import { parseOccurrenceId } from '@/lib/series/occurrenceId';
import { addDraftCards } from '@/services/capture/addDraftCards';
import { updateDraft } from '@/services/capture/drafts';
import { handleFinishLink } from '@/services/capture/finishLink';
import { handleNotificationAction } from '@/services/reminders/handleNotificationAction';
import { FAR_AWAY, movePhone, POST_OFFICE } from '@/test/support/reminders';
import { NOTIFICATION_ACTIONS } from '@/types/adapters/reminders';

import { runSeriesAction } from './cardActions';

const SHARED_TEXTS = ['Call Lin tomorrow 9am', '每天晚上十一点 吃药', 'Rent due Friday #home'];

/** Actions that reach the app from elsewhere on the phone. */
export const EXTERNAL_ACTIONS = {
	async addSharedText({ context, model, random }) {
		updateDraft(context, { text: random.pickItem(SHARED_TEXTS), source: 'share' });
		for (const cardId of await addDraftCards(context)) model.setStatus(cardId, 'open');
	},

	async pressNotificationAction(world) {
		const { app, context, model, random } = world;
		const delivered = app.fakes.notifier.delivered.filter(({ body }) => body.cardId !== null);
		if (delivered.length === 0) return;
		const { id: notificationId, body } = random.pickItem(delivered);
		const event = { action: random.pickItem(NOTIFICATION_ACTIONS), cardId: body.cardId, notificationId };
		const ruleId = parseOccurrenceId(body.cardId)?.ruleId ?? null;
		const previousToast = app.state.toast;
		await runSeriesAction(world, { ruleId }, () => handleNotificationAction(context, event));
		const isSaved = app.state.toast !== previousToast && app.state.toast?.undoChanges;
		if (event.action !== 'complete') model.touchedRuleIds.add(ruleId);
		else if (isSaved) model.setStatus(body.cardId, 'done');
	},

	async openFinishLink({ app, context, model }) {
		const [topCard] = app.select(summarizeHand).openCards;
		const previousToast = app.state.toast;
		if (topCard) await handleFinishLink(context, false);
		if (app.state.toast !== previousToast && app.state.toast?.undoChanges) model.setStatus(topCard.id, 'done');
	},

	movePhone: ({ app, random }) => movePhone(app, random.pickItem([POST_OFFICE, FAR_AWAY])),
};
