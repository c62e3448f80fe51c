import { QUICK_ADD_REQUESTED_FLAG } from '@/config/capture';
import { createDraft } from '@/lib/quickAdd/draft';
import type { AppContext } from '@/services/app/AppContext';
import { setFlag } from '@/services/app/flags';

import { openDraft } from './drafts';

/** Stores shared text as the draft at once, so it is kept even while onboarding hides the sheet. */
export function startSharedTextIntake(context: AppContext): void {
	context.subscriptions.push(
		context.adapters.sharedTextReceiver.subscribe(text => {
			openDraft(context, createDraft(text, 'share'));
			void setFlag(context, QUICK_ADD_REQUESTED_FLAG, 'true');
		}),
	);
}
