import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/ui/Note';
import { SPACING } from '@/styles/tokens';

export function ErrorNote({ children }: { children: string }) {
	return (
		<View role="alert" style={styles.note}>
			<Note icon="triangle-exclamation" color="actionDelete">
				{children}
			</Note>
		</View>
	);
}

const styles = StyleSheet.create({
	note: { paddingHorizontal: SPACING.groupGap },
});
