import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/styles/tokens';

import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
	return (
		<Text role="heading" variant="labelSmall" color="textMuted" style={styles.label}>
			{children}
		</Text>
	);
}

/** A group of rows under an optional label. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
	return (
		<View style={styles.section}>
			{title !== undefined && <SectionLabel>{title}</SectionLabel>}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: SPACING.rowGap },
	label: { paddingHorizontal: SPACING.inset, paddingTop: SPACING.groupGap, paddingBottom: SPACING.segmentGap },
});
