import { StyleSheet } from 'react-native';

import { DataSettingsSection } from '@/components/backup/DataSettingsSection';
import { HolidaySettings } from '@/components/calendar/HolidaySettings';
import { LinksSettingsSection } from '@/components/capture/LinksSettingsSection';
import { FocusSettingsSection } from '@/components/focus/FocusSettingsSection';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { BackHeader } from '@/components/ui/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';

import { DailyHandSection } from './DailyHandSection';
import { LanguageRow } from './LanguageRow';

export function SettingsScreen() {
	const t = useTranslator();
	return (
		<Screen>
			<BackHeader title={t('common.settings')} />
			<ScreenScrollView>
				<DailyHandSection />
				<FocusSettingsSection />
				<ReminderSettings />
				<Section title={t('calendar.title')}>
					<HolidaySettings />
				</Section>
				<LinksSettingsSection />
				<Section title={t('shell.settings.general')}>
					<LanguageRow />
				</Section>
				<DataSettingsSection />
				<Text variant="caption" color="textMuted" style={styles.footer}>
					{t('shell.settings.privacy')}
				</Text>
			</ScreenScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({
	footer: { padding: SPACING.inset, textAlign: 'center' },
});
