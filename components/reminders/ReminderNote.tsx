import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/ui/Note';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { DEFERRED_REMINDER_TIME } from '@/config/reminders';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useMoment } from '@/hooks/useMoment';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { isUpcoming, listCardReminders } from '@/lib/reminders/cardReminders';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

/** Says when an upcoming reminder of `card` will not arrive at its time, and why. */
export function ReminderNote({ card }: { card: Card }) {
	const t = useTranslator();
	const { formatTime } = useFormatter();
	const { colors } = useTheme();
	const now = useMoment();
	const tables = useAppStore(state => state.tables);
	const { notifications, exactAlarms } = useAppStore(state => state.permissions);

	const reminders = listCardReminders(tables, card).filter(reminder => isUpcoming(reminder, now));
	if (card.status !== 'open' || reminders.length === 0) return null;

	const containerStyle = [styles.container, SHAPES.segment, { backgroundColor: colors.surfaceLow }];
	if (notifications !== 'granted') {
		return (
			<View style={containerStyle}>
				<PermissionNotice permission="notifications" explanation={t('permissions.notificationsOff')} />
			</View>
		);
	}

	const deferredTime = reminders.find(reminder => reminder.isDeferred)?.time;
	const isInexact = exactAlarms === 'denied' && reminders.some(reminder => reminder.time !== null);
	if (!deferredTime && !isInexact) return null;
	return (
		<View style={containerStyle}>
			{deferredTime && (
				<Note icon="moon">
					{t('reminders.deferredNote', {
						time: formatTime(deferredTime),
						morningTime: formatTime(DEFERRED_REMINDER_TIME),
					})}
				</Note>
			)}
			{isInexact && <PermissionNotice permission="exactAlarms" explanation={t('permissions.exactAlarmsOff')} />}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { gap: SPACING.groupGap, paddingHorizontal: SPACING.inset, paddingVertical: SPACING.groupGap },
});
