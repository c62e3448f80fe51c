import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcements';
import { Headline } from '@/components/ui/Headline';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';

interface OnboardingIntroProps {
	illustration: ReactNode;
	firstLine: string;
	secondLine: string;
	color: ColorName;
	message: string;
}

export function OnboardingIntro({ illustration, firstLine, secondLine, color, message }: OnboardingIntroProps) {
	useAnnouncement(`${firstLine} ${secondLine}`);
	return (
		<View style={styles.intro}>
			{illustration}
			<Headline variant="display" lines={[{ text: firstLine }, { text: secondLine, color }]} />
			<Text color="textMuted">{message}</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	intro: { flex: 1, justifyContent: 'center', gap: SPACING.screenMargin, padding: SPACING.groupGap },
});
