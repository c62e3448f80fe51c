import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import type { FocusSessionView } from '@/hooks/useFocusSession';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { describeEndTime } from '@/lib/focus/describeSession';
import { formatCountdown, getDurationMs, getPlannedEndMs } from '@/lib/focus/sessionTime';
import { completeCard } from '@/services/cards/completeCard';
import { pauseFocus, resumeFocus, stopFocus } from '@/services/focus/sessionActions';
import { SPACING } from '@/styles/tokens';

import { FocusCard } from './FocusCard';
import { FocusRing } from './FocusRing';

/** Explains why the end alert would be missing or late. */
function AlertNotice() {
	const t = useTranslator();
	const { notifications, exactAlarms } = useAppStore(state => state.permissions);
	const isAlertLate = notifications === 'granted' && exactAlarms === 'denied';
	if (notifications !== 'denied' && !isAlertLate) return null;
	return (
		<View style={styles.notice}>
			<PermissionNotice
				permission={isAlertLate ? 'exactAlarms' : 'notifications'}
				explanation={t(isAlertLate ? 'focus.exactAlarmsDenied' : 'focus.notificationsDenied')}
			/>
		</View>
	);
}

export function FocusTimer({ session, card, remainingMs }: FocusSessionView) {
	const t = useTranslator();
	const context = useAppContext();
	const formatter = useFormatter();
	const isPaused = session.pausedAt !== null;
	return (
		<>
			<AlertNotice />
			<FocusRing
				fraction={remainingMs / getDurationMs(session)}
				color={isPaused ? 'textMuted' : 'actionFocus'}
				value={formatCountdown(remainingMs)}
				caption={isPaused ? t('focus.paused') : describeEndTime(getPlannedEndMs(session), formatter)}
			/>
			{card && <FocusCard cardId={card.id} />}
			<SegmentBar roundEdge="bottom">
				<ActionButton
					label={t('focus.stop')}
					variant="outline"
					color="textMuted"
					onPress={() => void stopFocus(context)}
				/>
				<ActionButton
					label={t(isPaused ? 'focus.resume' : 'focus.pause')}
					icon={isPaused ? 'play' : 'pause'}
					color="actionFocus"
					onPress={() => void (isPaused ? resumeFocus : pauseFocus)(context)}
					style={styles.mainAction}
				/>
				{card && (
					<ActionButton
						label={t('common.done')}
						variant="outline"
						color="actionComplete"
						onPress={() => void completeCard(context, card.id)}
					/>
				)}
			</SegmentBar>
		</>
	);
}

const styles = StyleSheet.create({
	mainAction: { flexGrow: 1.6 },
	notice: { paddingHorizontal: SPACING.inset },
});
