import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useCard } from '@/hooks/useCard';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { createLocalDateTime } from '@/lib/dates/localTime';
import { describeEndTime } from '@/lib/focus/describeSession';
import { canFocusOn } from '@/lib/focus/sessionState';
import { formatCountdown } from '@/lib/focus/sessionTime';
import { startFocus } from '@/services/focus/sessionActions';

import { FocusCard } from './FocusCard';
import { FocusEmptyState } from './FocusEmptyState';
import { FocusLengthBar } from './FocusLengthBar';
import { FocusRing } from './FocusRing';

/** Chooses the length of one session. The default length is a setting. */
export function FocusSetup({ cardId, onStarted }: { cardId: string; onStarted: () => void }) {
	const t = useTranslator();
	const context = useAppContext();
	const formatter = useFormatter();
	const { state, card } = useCard(cardId);
	const nowMs = useAppStore(({ calendarDate, time }) => Date.parse(createLocalDateTime(calendarDate, time)));
	const [lengthMin, setLengthMin] = useState(() => context.store.getState().tables.settings.focusMin);

	if (state === 'loading') return null;
	if (!canFocusOn(card)) return <FocusEmptyState />;

	async function startSession() {
		if (await startFocus(context, cardId, lengthMin)) onStarted();
	}

	const durationMs = lengthMin * millisecondsInMinute;
	return (
		<>
			<FocusRing
				fraction={1}
				color="actionFocus"
				value={formatCountdown(durationMs)}
				caption={describeEndTime(nowMs + durationMs, formatter)}
			/>
			<FocusCard cardId={cardId} />
			<FocusLengthBar lengthMin={lengthMin} onChange={setLengthMin} />
			<SegmentBar roundEdge="bottom">
				<ActionButton label={t('focus.start')} icon="play" color="actionFocus" onPress={() => void startSession()} />
			</SegmentBar>
		</>
	);
}
