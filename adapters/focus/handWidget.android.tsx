import { Box, Column, Text } from '@expo/ui/jetpack-compose';
import {
	background,
	cornerRadius,
	fillMaxSize,
	openURL,
	padding,
	paddingAll,
	size,
} from '@expo/ui/jetpack-compose/modifiers';
import { createWidget } from 'expo-widgets';

import { buildUndatedContent } from '@/lib/widget/buildWidgetTimeline';
import type { HomeWidget } from '@/types/adapters/focus';
import type { WidgetContent } from '@/types/widget';

/**
 * Runs in the widget runtime, where only its argument and the exports of @expo/ui are in scope.
 * The runtime has no weight, offset or clip modifier, so each corner is its own full-size box.
 */
function HandWidget(content: WidgetContent) {
	'widget';
	const rootModifiers = [
		fillMaxSize(),
		background(content.backgroundColor),
		cornerRadius(22),
		paddingAll(14),
		openURL(content.url),
	];
	const renderText = (text: string, fontSize: number, color: string) => (
		<Text color={color} maxLines={1} style={{ fontSize, fontWeight: 'bold' }}>
			{text.toUpperCase()}
		</Text>
	);
	// The widget cannot refresh itself at midnight, so every state shows its date.
	const date = renderText(content.dateLabel, 12, content.mutedColor);

	if (content.kind === 'message') {
		return (
			<Box modifiers={rootModifiers}>
				{date}
				<Column verticalArrangement="bottom" modifiers={[fillMaxSize()]}>
					{renderText(content.firstLine, 22, content.textColor)}
					{renderText(content.secondLine, 22, content.accentColor)}
				</Column>
			</Box>
		);
	}

	return (
		<Box modifiers={rootModifiers}>
			<Column modifiers={[fillMaxSize(), padding(0, 0, 0, 34)]}>
				{date}
				<Text color={content.textColor} maxLines={3} style={{ fontSize: 17, fontWeight: 'bold' }}>
					{content.title}
				</Text>
			</Column>
			<Column verticalArrangement="bottom" modifiers={[fillMaxSize()]}>
				{renderText('●'.repeat(content.priority), 10, content.textColor)}
				{renderText(content.countLabel, 12, content.mutedColor)}
			</Column>
			<Box contentAlignment="bottomEnd" modifiers={[fillMaxSize()]}>
				<Box contentAlignment="center" modifiers={[size(34, 34), background(content.accentColor), cornerRadius(17)]}>
					{renderText(content.estimateLabel, 13, content.accentTextColor)}
				</Box>
			</Box>
		</Box>
	);
}

const widget = createWidget<WidgetContent>('HandWidget', HandWidget, buildUndatedContent());

export const homeWidget: HomeWidget = {
	update([currentEntry]) {
		widget.updateSnapshot(currentEntry.content);
	},
};
