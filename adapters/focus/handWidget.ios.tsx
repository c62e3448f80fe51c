import { Circle, HStack, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
	background,
	containerBackground,
	font,
	foregroundStyle,
	frame,
	lineLimit,
	minimumScaleFactor,
	offset,
	opacity,
	padding,
	textCase,
	widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';

import { buildUndatedContent } from '@/lib/widget/buildWidgetTimeline';
import type { HomeWidget } from '@/types/adapters/focus';
import type { WidgetContent } from '@/types/widget';

/** Runs in the widget extension, where only its arguments and the exports of @expo/ui are in scope. */
function HandWidget(content: WidgetContent, environment: WidgetEnvironment) {
	'widget';
	// A tinted home screen draws every opaque shape in the colour of the text.
	const isFullColor = environment.widgetRenderingMode === 'fullColor';
	const fillFrame = frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'topLeading' });
	const rootModifiers = [
		fillFrame,
		// iOS 16 ignores containerBackground, and StandBy removes it.
		background(isFullColor ? content.backgroundColor : 'clear'),
		containerBackground(content.backgroundColor, 'widget'),
		widgetURL(content.url),
	];
	const renderText = (text: string, size: number, color: string) => (
		<Text
			modifiers={[
				font({ size, weight: size > 12 ? 'black' : 'bold' }),
				textCase('uppercase'),
				foregroundStyle(color),
				lineLimit(1),
				minimumScaleFactor(0.6),
			]}
		>
			{text}
		</Text>
	);

	if (content.kind === 'message') {
		return (
			<ZStack modifiers={rootModifiers}>
				<VStack alignment="leading" spacing={0} modifiers={[padding({ all: 16 }), fillFrame]}>
					{renderText(content.dateLabel, 12, content.mutedColor)}
					<Spacer />
					{renderText(content.firstLine, 26, content.textColor)}
					{renderText(content.secondLine, 26, content.accentColor)}
				</VStack>
			</ZStack>
		);
	}

	return (
		<ZStack alignment="bottomTrailing" modifiers={rootModifiers}>
			<Circle
				modifiers={[
					foregroundStyle(content.accentColor),
					opacity(isFullColor ? 1 : 0.25),
					frame({ width: 104, height: 104 }),
					offset({ x: 52, y: 52 }),
				]}
			/>
			<VStack modifiers={[frame({ width: 32 }), padding({ trailing: 8, bottom: 10 })]}>
				{renderText(content.estimateLabel, 17, content.accentTextColor)}
			</VStack>
			<VStack alignment="leading" spacing={6} modifiers={[padding({ horizontal: 16, top: 16, bottom: 48 }), fillFrame]}>
				<HStack spacing={3}>
					{[1, 2, 3].map(level => (
						<Circle
							key={level}
							modifiers={[
								foregroundStyle(content.textColor),
								opacity(level <= content.priority ? 1 : 0.2),
								frame({ width: 7, height: 7 }),
							]}
						/>
					))}
					<Spacer />
					{renderText(content.countLabel, 12, content.mutedColor)}
				</HStack>
				<Text
					modifiers={[
						font({ size: environment.widgetFamily === 'systemSmall' ? 19 : 26, weight: 'bold' }),
						foregroundStyle(content.textColor),
						lineLimit(4),
						minimumScaleFactor(0.7),
					]}
				>
					{content.title}
				</Text>
			</VStack>
		</ZStack>
	);
}

const widget = createWidget<WidgetContent>('HandWidget', HandWidget, buildUndatedContent());

export const homeWidget: HomeWidget = {
	update(timeline) {
		widget.updateTimeline(timeline.map(entry => ({ date: new Date(entry.startsAt), props: entry.content })));
	},
};
