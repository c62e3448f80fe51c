import type { ReactElement } from 'react';

import { Note } from '@/components/ui/Note';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { useAppStore } from '@/hooks/useAppStore';
import { useLocationAvailability } from '@/hooks/useLocationAvailability';
import { useTranslator } from '@/hooks/useTranslator';

/**
 * Returns the explanation of what prevents location alerts, or null when nothing does. With `willRequest`, a
 * permission that the system can still prompt for does not count.
 */
export function useLocationAlertNotice({ willRequest = false } = {}): ReactElement | null {
	const t = useTranslator();
	const availability = useLocationAvailability();
	const permissions = useAppStore(state => state.permissions);
	const isMissing = (name: keyof typeof permissions) =>
		willRequest ? permissions[name] === 'denied' : permissions[name] !== 'granted';

	if (availability !== 'available') return <Note color="actionPrimary">{t(`location.${availability}`)}</Note>;
	if (permissions.location === 'denied' || isMissing('backgroundLocation')) {
		return <PermissionNotice permission="backgroundLocation" explanation={t('permissions.backgroundLocationOff')} />;
	}
	if (isMissing('notifications')) {
		return <PermissionNotice permission="notifications" explanation={t('permissions.notificationsOff')} />;
	}
	return null;
}
