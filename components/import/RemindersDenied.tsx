import { useEffect } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';

/** Calls `onGranted` when the user returns from the phone's settings with the permission granted. */
export function RemindersDenied({ onGranted }: { onGranted: () => void }) {
	const t = useTranslator();
	const { permissions } = useAdapters();
	const isGranted = useAppStore(state => state.permissions.systemReminders === 'granted');
	useEffect(() => {
		if (isGranted) onGranted();
	}, [isGranted, onGranted]);

	return (
		<EmptyState
			illustration="denied"
			title={t('importing.reminders.deniedTitle')}
			message={t('importing.reminders.deniedBody')}
			action={{ label: t('common.openPhoneSettings'), onPress: () => void permissions.openSettings('systemReminders') }}
		/>
	);
}
