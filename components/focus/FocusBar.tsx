import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text } from '@/components/ui/Text';
import { FOCUS_ROUTE } from '@/config/focus';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useFocusSession } from '@/hooks/useFocusSession';
import { useTranslator } from '@/hooks/useTranslator';
import { createMoment } from '@/lib/dates/localTime';
import { formatCountdown, getPlannedEndMs } from '@/lib/focus/sessionTime';
import { pauseFocus, resumeFocus } from '@/services/focus/sessionActions';
import { acknowledgeSession, selectAcknowledgedSessionId } from '@/services/focus/sessionResults';
import { SPACING } from '@/styles/tokens';

/** The minimized session. A completed one stays until it is seen or dismissed, its card is finished or its day ends. */
export function FocusBar() {
	const t = useTranslator();
	const context = useAppContext();
	const router = useRouter();
	const view = useFocusSession();
	const acknowledgedSessionId = useAppStore(selectAcknowledgedSessionId);
	const planningDate = useAppStore(state => state.planningDate);
	const dayStartTime = useAppStore(state => state.tables.settings.dayStartTime);
	if (!view) return null;

	const { session, card, remainingMs } = view;
	const isCurrent = createMoment(new Date(getPlannedEndMs(session)), dayStartTime).planningDate >= planningDate;
	const isSummaryPending = isCurrent && session.id !== acknowledgedSessionId && card?.status === 'open';
	const isVisible = session.completed ? isSummaryPending : session.endedAt === null;
	if (!isVisible) return null;

	const isPaused = session.pausedAt !== null;
	const activeColor = isPaused ? 'textMuted' : 'actionFocus';
	const color = session.completed ? 'actionComplete' : activeColor;
	const status = session.completed ? t('focus.finished') : formatCountdown(remainingMs);
	const title = card?.title ?? t('focus.title');
	return (
		<SegmentBar>
			<SegmentButton
				label={t('focus.open', { title, status })}
				onPress={() => router.navigate(FOCUS_ROUTE)}
				style={styles.summary}
			>
				<>
					<Icon name="stopwatch" color={color} />
					<Text variant="label" color={color} style={styles.status}>
						{status}
					</Text>
					<Text variant="rowTitle" numberOfLines={1} style={styles.title}>
						{title}
					</Text>
				</>
			</SegmentButton>
			{session.completed ? (
				<IconButton
					icon="xmark"
					fill="surfaceLow"
					label={t('focus.dismiss')}
					onPress={() => void acknowledgeSession(context, session.id)}
				/>
			) : (
				<IconButton
					icon={isPaused ? 'play' : 'pause'}
					fill="actionFocus"
					label={t(isPaused ? 'focus.resume' : 'focus.pause')}
					onPress={() => void (isPaused ? resumeFocus : pauseFocus)(context)}
				/>
			)}
		</SegmentBar>
	);
}

const styles = StyleSheet.create({
	summary: { paddingHorizontal: SPACING.screenMargin },
	status: { fontVariant: ['tabular-nums'] },
	title: { flex: 1 },
});
