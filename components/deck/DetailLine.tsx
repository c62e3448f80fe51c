import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { DetailPart } from '@/lib/format/describeCard';

import { HighlightedText } from './HighlightedText';

interface DetailLineProps {
	parts: DetailPart[];
	lineCount: number;
}

export function DetailLine({ parts, lineCount }: DetailLineProps) {
	if (parts.every(part => part.text === '')) return null;
	return (
		<Text variant="caption" color="textMuted" numberOfLines={lineCount} style={styles.line}>
			{parts.map(({ text, icon }, index) => (
				<Fragment key={index}>
					{index > 0 && ' · '}
					{icon && <Icon name={icon} size={11} color="textMuted" />}
					{icon && '\u00a0'}
					<HighlightedText>{text}</HighlightedText>
				</Fragment>
			))}
		</Text>
	);
}

const styles = StyleSheet.create({
	line: { flex: 1 },
});
