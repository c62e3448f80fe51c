import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';
import { enableCalendarLog, enableSyncedCalendarLog } from '@/services/focus/calendarLog';
import { updateSettings } from '@/services/settings/updateSettings';
import { selectSettings } from '@/store/selectors';

import { FocusLengthSheet } from './FocusLengthSheet';

function CalendarLogRow() {
	const t = useTranslator();
	const context = useAppContext();
	const { focusCalendarOn } = useAppStore(selectSettings);
	const permission = useAppStore(state => state.permissions.calendar);
	const [syncedAccount, setSyncedAccount] = useState<string | null>(null);
	const isOn = focusCalendarOn && permission === 'granted';

	async function handleChange(shouldLog: boolean) {
		if (shouldLog) setSyncedAccount(await enableCalendarLog(context));
		else await updateSettings(context, { focusCalendarOn: false });
	}

	const deniedNotice = <PermissionNotice permission="calendar" explanation={t('focus.settings.calendarDenied')} />;
	return (
		<>
			<SwitchRow
				label={t('focus.settings.calendar')}
				icon="calendar-plus"
				value={isOn}
				note={permission === 'denied' ? deniedNotice : isOn && t('focus.settings.calendarOn')}
				onChange={shouldLog => void handleChange(shouldLog)}
			/>
			{syncedAccount !== null && (
				<ConfirmDialog
					title={t('focus.settings.consentTitle', { account: syncedAccount })}
					message={t('focus.settings.consentMessage', { account: syncedAccount })}
					confirmLabel={t('focus.settings.consentConfirm')}
					onConfirm={() => {
						void enableSyncedCalendarLog(context, syncedAccount);
						setSyncedAccount(null);
					}}
					onClose={() => setSyncedAccount(null)}
				/>
			)}
		</>
	);
}

export function FocusSettingsSection() {
	const t = useTranslator();
	const context = useAppContext();
	const { focusMin } = useAppStore(selectSettings);
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	return (
		<Section title={t('focus.title')}>
			<Row
				label={t('focus.length')}
				icon="stopwatch"
				value={t('common.duration.minutes', { minutes: focusMin })}
				onPress={() => setIsSheetOpen(true)}
			/>
			<CalendarLogRow />
			{isSheetOpen && (
				<FocusLengthSheet
					lengthMin={focusMin}
					onChange={lengthMin => void updateSettings(context, { focusMin: lengthMin })}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</Section>
	);
}
