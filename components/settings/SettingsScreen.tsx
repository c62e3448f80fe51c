import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { DataSettingsSection } from '@/components/backup/DataSettingsSection';
import { HolidaySettings } from '@/components/calendar/HolidaySettings';
import { LinksSettingsSection } from '@/components/capture/LinksSettingsSection';
import { FocusSettingsSection } from '@/components/focus/FocusSettingsSection';
import { LabelsSettingsRow } from '@/components/labels/LabelsSettingsRow';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { BackHeader } from '@/components/ui/Header';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';

import { DailyHandSection } from './DailyHandSection';
import { LanguageRow } from './LanguageRow';

/** With `?section=holidays`, it opens scrolled to the holiday rows. */
export function SettingsScreen() {
	const t = useTranslator();
	const { section } = useLocalSearchParams<{ section?: string }>();
	const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
	const hasScrolled = useRef(false);

	function scrollToHolidays({ nativeEvent }: LayoutChangeEvent) {
		if (section !== 'holidays' || hasScrolled.current) return;
		hasScrolled.current = true;
		scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
	}

	return (
		<Screen>
			<BackHeader title={t('common.settings')} />
			<ScreenScrollView ref={scrollRef}>
				<DailyHandSection />
				<LabelsSettingsRow />
				<FocusSettingsSection />
				<ReminderSettings />
				<View onLayout={scrollToHolidays}>
					<Section title={t('calendar.title')}>
						<HolidaySettings />
					</Section>
				</View>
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
