import { useLocalSearchParams, useRouter } from 'expo-router';
import { useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { DataSettingsSection } from '@/components/backup/DataSettingsSection';
import { HolidaySettings } from '@/components/calendar/HolidaySettings';
import { LinksSettingsSection } from '@/components/capture/LinksSettingsSection';
import { FocusSettingsSection } from '@/components/focus/FocusSettingsSection';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { BackHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';

import { DailyHandSection } from './DailyHandSection';
import { LanguageRow } from './LanguageRow';

function LabelsRow() {
	const t = useTranslator();
	const router = useRouter();
	return (
		<Row
			icon="hashtag"
			label={t('deck.labels.title')}
			trailing={<Icon name="chevron-right" size={13} color="textMuted" />}
			onPress={() => router.navigate('/labels')}
		/>
	);
}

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
				<LabelsRow />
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
