import { useMemo } from 'react';

import { useLocationAlertNotice } from '@/components/places/useLocationAlertNotice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { MAX_LOCATION_REMINDER_COUNT } from '@/config/limits';
import { DEFERRED_REMINDER_TIME } from '@/config/reminders';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useMoment } from '@/hooks/useMoment';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { listActiveLocations } from '@/lib/places/activeLocations';
import { toInstant } from '@/lib/reminders/cardReminders';
import { planReminders } from '@/lib/reminders/planReminders';
import { requestPermission } from '@/services/app/permissions';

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

function NextReminderRow() {
	const t = useTranslator();
	const { formatInstant } = useFormatter();
	const now = useMoment();
	const tables = useAppStore(state => state.tables);
	const [nextReminder] = useMemo(() => planReminders(tables, now), [tables, now]);
	const value = nextReminder ? formatInstant(toInstant(nextReminder.fireAt)) : t('common.none');
	return <Row icon="clock" label={t('reminders.settings.next')} value={value} />;
}

function PlacesRow({ count }: { count: number }) {
	const t = useTranslator();
	const notice = useLocationAlertNotice();
	const value = t('reminders.settings.placeCount', { used: count, limit: MAX_LOCATION_REMINDER_COUNT });
	return <Row icon="location-dot" label={t('reminders.settings.places')} value={value} note={notice} />;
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
			{locationCount > 0 && <PlacesRow count={locationCount} />}
		</Section>
	);
}
