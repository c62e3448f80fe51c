import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Headline } from '@/components/ui/Headline';
import { ScreenScrollView } from '@/components/ui/Screen';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/styles/tokens';

interface ImportPageProps {
	headline: ComponentProps<typeof Headline>['lines'];
	message: string;
	/** Buttons for the bar that stays at the bottom, as one element or an array. */
	actions: ReactNode;
	children?: ReactNode;
}

/** The layout that the stages of an import share: a headline, a sentence, scrolling content and actions. */
export function ImportPage({ headline, message, actions, children }: ImportPageProps) {
	return (
		<>
			<ScreenScrollView>
				<View style={styles.introduction}>
					<Headline lines={headline} />
					<Text color="textMuted">{message}</Text>
				</View>
				{children}
			</ScreenScrollView>
			<SegmentBar roundEdge="bottom">{actions}</SegmentBar>
		</>
	);
}

const styles = StyleSheet.create({
	introduction: {
		gap: SPACING.groupGap,
		paddingHorizontal: SPACING.segmentGap,
		paddingTop: SPACING.screenMargin,
		paddingBottom: SPACING.groupGap,
	},
});
