import { StyleSheet, View } from 'react-native';

import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { useAppStore } from '@/hooks/useAppStore';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { useUpcomingReminders } from '@/hooks/useUpcomingReminders';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';

import { type ReminderScheduleProps, RingAfterClosingRow } from './RingAfterClosingRow';

interface ReminderNoticeProps extends ReminderScheduleProps {
	/** True for a stored card: then a permission that was never asked for, and inexact alarms, are explained too. */
	isStored?: boolean;
}

function MissingPermission({ permission }: { permission: 'notifications' | 'exactAlarms' }) {
	const t = useTranslator();
	const { colors } = useTheme();
	return (
		<View style={[styles.container, SHAPES.segment, { backgroundColor: colors.surfaceLow }]}>
			<PermissionNotice permission={permission} explanation={t(`permissions.${permission}Off`)} />
		</View>
	);
}

/** Says what keeps an upcoming reminder from arriving at its time, and offers the remedy. Otherwise it is empty. */
export function ReminderNotice({ isStored = false, ...props }: ReminderNoticeProps) {
	const { notifications, exactAlarms } = useAppStore(state => state.permissions);
	const reminders = useUpcomingReminders(props.schedule, props.frequency);
	if (reminders.length === 0) return null;
	if (notifications === 'denied') return <MissingPermission permission="notifications" />;

	const isTimed = reminders.some(({ subject }) => subject?.time !== null);
	const isInexact = notifications === 'granted' && exactAlarms === 'denied' && isTimed;
	return (
		<>
			<RingAfterClosingRow {...props} />
			{isStored && notifications === 'undetermined' && <MissingPermission permission="notifications" />}
			{isStored && isInexact && <MissingPermission permission="exactAlarms" />}
		</>
	);
}

const styles = StyleSheet.create({
	container: { paddingHorizontal: SPACING.inset, paddingVertical: SPACING.groupGap },
});
