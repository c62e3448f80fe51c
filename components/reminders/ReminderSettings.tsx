import { useState } from 'react';

import { useLocationAlertNotice } from '@/components/location/useLocationAlertNotice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TimeWheelSheet } from '@/components/ui/TimeWheelSheet';
import { MAX_LOCATION_REMINDER_COUNT } from '@/config/limits';
import { DEFAULT_DAILY_HAND_TIME, DEFERRED_REMINDER_TIME } from '@/config/reminders';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useMoment } from '@/hooks/useMoment';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { useClosingHistory } from '@/hooks/useUpcomingReminders';
import { isClosedAt } from '@/lib/dates/localTime';
import { listActiveLocations } from '@/lib/location/activeLocations';
import { planReminders } from '@/lib/reminders/planReminders';
import { requestPermission } from '@/services/app/permissions';
import { setDailyHandNotification } from '@/services/settings/updateSettings';
import { selectSettings } from '@/store/selectors';
import type { LocalTime } from '@/types/dates';

function NotificationsRow() {
	const t = useTranslator();
	const { formatTime } = useFormatter();
	const context = useAppContext();
	const status = useAppStore(state => state.permissions.notifications);
	return (
		<Row
			icon={status === 'granted' ? 'bell' : 'bell-slash'}
			label={t('reminders.settings.notifications')}
			value={t(status === 'granted' ? 'reminders.settings.on' : 'common.off')}
			note={
				status === 'denied' ? (
					<PermissionNotice permission="notifications" explanation={t('permissions.notificationsOff')} />
				) : (
					t('reminders.settings.explanation', { morningTime: formatTime(DEFERRED_REMINDER_TIME) })
				)
			}
			onPress={() =>
				status === 'undetermined'
					? requestPermission(context, 'notifications')
					: context.adapters.permissions.openSettings('notifications')
			}
		/>
	);
}

/** The switch and the time of the daily notification. */
export function DailyHandRows() {
	const { t, formatTime } = useFormatter();
	const context = useAppContext();
	const settings = useAppStore(selectSettings);
	const isDenied = useAppStore(state => state.permissions.notifications === 'denied');
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const time = isDenied ? null : settings.dailyHandNotificationTime;

	function selectTime(nextTime: LocalTime | null) {
		setIsSheetOpen(false);
		void setDailyHandNotification(context, nextTime);
	}

	return (
		<>
			<SwitchRow
				icon="mug-saucer"
				label={t('reminders.dailyHand.label')}
				note={t(isDenied ? 'reminders.dailyHand.denied' : 'reminders.dailyHand.explanation')}
				disabledReason={isDenied ? t('reminders.dailyHand.denied') : null}
				value={time !== null}
				onChange={isOn => selectTime(isOn ? DEFAULT_DAILY_HAND_TIME : null)}
			/>
			{time !== null && (
				<Row
					icon="clock"
					label={t('reminders.dailyHand.time')}
					value={formatTime(time)}
					note={
						isClosedAt(time, settings) &&
						t('reminders.dailyHand.deferred', { time: formatTime(DEFERRED_REMINDER_TIME) })
					}
					onPress={() => setIsSheetOpen(true)}
				/>
			)}
			{time !== null && isSheetOpen && (
				<TimeWheelSheet
					title={t('reminders.dailyHand.label')}
					initialTime={time}
					onConfirm={selectTime}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</>
	);
}

function NextReminderRow() {
	const { t, formatInstant } = useFormatter();
	const now = useMoment();
	const tables = useAppStore(state => state.tables);
	const history = useClosingHistory();
	// A single slot is not reserved, so it goes to the earliest notification.
	const [next] = planReminders(tables, now, { slotCount: 1, history });
	const value = next ? formatInstant(new Date(next.fireAtMs).toISOString()) : t('common.none');
	return <Row icon="hourglass-half" label={t('reminders.settings.next')} value={value} />;
}

function LocationCountRow({ count }: { count: number }) {
	const t = useTranslator();
	const notice = useLocationAlertNotice();
	const value = t('reminders.settings.locationCount', { used: count, limit: MAX_LOCATION_REMINDER_COUNT });
	return <Row icon="location-dot" label={t('reminders.settings.locations')} value={value} note={notice} />;
}

export function ReminderSettings() {
	const t = useTranslator();
	const { notifications, exactAlarms } = useAppStore(state => state.permissions);
	const locationCount = useTables(listActiveLocations).length;
	return (
		<Section title={t('reminders.title')}>
			<NotificationsRow />
			{notifications === 'granted' && <NextReminderRow />}
			{notifications === 'granted' && exactAlarms === 'denied' && (
				<Row
					icon="stopwatch"
					label={t('reminders.settings.exactTiming')}
					value={t('common.off')}
					note={<PermissionNotice permission="exactAlarms" explanation={t('permissions.exactAlarmsOff')} />}
				/>
			)}
			<DailyHandRows />
			{locationCount > 0 && <LocationCountRow count={locationCount} />}
		</Section>
	);
}
