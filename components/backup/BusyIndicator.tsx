import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcements';
import { Segment } from '@/components/ui/Segment';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { SIZES } from '@/styles/tokens';

/** Takes the place of an action button. The spinner is native, so it turns while JavaScript is busy. */
export function BusyIndicator({ label }: { label: string }) {
	const { colors } = useTheme();
	useAnnouncement(label);
	return (
		<Segment accessible role="status" aria-label={label} fill="surface" style={styles.segment}>
			<ActivityIndicator aria-hidden color={colors.text} />
			<Text variant="label">{label}</Text>
		</Segment>
	);
}

const styles = StyleSheet.create({
	segment: { minHeight: SIZES.action },
});
