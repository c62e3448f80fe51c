import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';

import { useAnnouncement } from './announcements';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoteProps {
	children: string;
	icon?: IconName;
	color?: ColorName;
}

/** An inline remark, warning or field error. */
export function Note({ children, icon, color = 'textMuted' }: NoteProps) {
	useAnnouncement(children);
	return (
		<View style={styles.note}>
			{icon && <Icon name={icon} size={12} color={color} />}
			<Text variant="caption" color={color} style={styles.text}>
				{children}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	note: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: SPACING.groupGap },
	text: { flexShrink: 1 },
});
