import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/styles/tokens';

import { ActionButton, type ActionButtonProps } from './ActionButton';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { SegmentBar } from './SegmentBar';
import { Text } from './Text';

/** A message can quote a card title or a file name, which would push the action off a small screen. */
const MAX_MESSAGE_LINE_COUNT = 5;

interface EmptyStateProps {
	title: string;
	message: string;
	/** Each state has its own. */
	illustration: IllustrationName;
	action?: ActionButtonProps;
	/** Shown under the message. */
	children?: ReactNode;
}

/** Fills the remaining height, with its action at the bottom. */
export function EmptyState({ title, message, illustration, action, children }: EmptyStateProps) {
	return (
		<View style={styles.container}>
			<View style={styles.content}>
				<Illustration name={illustration} />
				<Text role="heading" variant="headline" maxFontSizeMultiplier={1} style={styles.centered}>
					{title}
				</Text>
				<Text color="textMuted" numberOfLines={MAX_MESSAGE_LINE_COUNT} style={[styles.centered, styles.message]}>
					{message}
				</Text>
				{children}
			</View>
			{action && (
				<SegmentBar roundEdge="bottom">
					<ActionButton variant="outline" {...action} />
				</SegmentBar>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1, gap: SPACING.groupGap },
	content: {
		flex: 1,
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.screenMargin,
		paddingVertical: SPACING.groupGap,
	},
	centered: { textAlign: 'center' },
	message: { maxWidth: 360, paddingHorizontal: SPACING.groupGap },
});
