import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useAppContext } from '@/hooks/useAppContext';
import type { FocusSessionView } from '@/hooks/useFocusSession';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslator } from '@/hooks/useTranslator';
import { canFocusOn } from '@/lib/focus/sessionState';
import { isSuccess } from '@/services/actions/runAction';
import { completeCard } from '@/services/cards/completeCard';
import { startFocus } from '@/services/focus/sessionActions';
import { acknowledgeSession } from '@/services/focus/sessionResults';
import { SPACING } from '@/styles/tokens';

import { FocusCard } from './FocusCard';
import { FocusRing } from './FocusRing';

/** The result of a session that has ended. */
export function FocusSummary({ session, card }: FocusSessionView) {
	const t = useTranslator();
	const context = useAppContext();
	const goBack = useGoBack();

	useEffect(() => {
		if (session.completed) void acknowledgeSession(context, session.id);
	}, [context, session.id, session.completed]);

	async function completeCardAndClose(cardId: string) {
		if (isSuccess(await completeCard(context, cardId))) goBack();
	}

	return (
		<>
			<FocusRing
				fraction={session.minutes / session.plannedMin}
				color="actionComplete"
				value={String(session.minutes)}
				caption={t('focus.minutesLogged', { count: session.minutes })}
			/>
			{card && <FocusCard cardId={card.id} />}
			{canFocusOn(card) ? (
				<SegmentBar roundEdge="bottom">
					<ActionButton
						label={t('focus.anotherRound')}
						variant="outline"
						color="actionFocus"
						onPress={() => void startFocus(context, card.id, session.plannedMin)}
						style={styles.wideAction}
					/>
					<ActionButton
						label={t('common.done')}
						icon="check"
						color="actionComplete"
						onPress={() => void completeCardAndClose(card.id)}
					/>
				</SegmentBar>
			) : (
				<SegmentBar roundEdge="bottom">
					<ActionButton label={t('common.back')} variant="outline" color="textMuted" onPress={goBack} />
				</SegmentBar>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	// As wide as its label, which is longer than an equal share on a small phone with large text.
	wideAction: { flexBasis: 'auto', flexGrow: 0.25, paddingHorizontal: SPACING.inset },
});
