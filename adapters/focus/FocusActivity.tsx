import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
	activityBackgroundTint,
	font,
	foregroundStyle,
	frame,
	labelsHidden,
	lineLimit,
	minimumScaleFactor,
	monospacedDigit,
	multilineTextAlignment,
	padding,
	textCase,
	tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { CountdownContent } from '@/types/adapters/focus';

/** Runs in the widget extension, where only its arguments and the exports of @expo/ui are in scope. */
export function FocusActivity(content: CountdownContent, environment: LiveActivityEnvironment): LiveActivityLayout {
	'widget';
	const timer = content.timer;
	const getInterval = (endsAtMs: number) => ({
		lower: new Date(endsAtMs - content.durationMs),
		upper: new Date(endsAtMs),
	});

	// A timer text takes all the width that it is offered, so it needs a fixed frame.
	const renderTime = (size: number, color: string) => {
		const modifiers = [
			font({ size, weight: 'heavy' }),
			monospacedDigit(),
			foregroundStyle(color),
			lineLimit(1),
			minimumScaleFactor(0.7),
			multilineTextAlignment('trailing'),
			frame({ width: size * 3.2, alignment: 'trailing' }),
		];
		if (timer.isPaused) return <Text modifiers={modifiers}>{timer.remainingText}</Text>;
		return <Text timerInterval={getInterval(timer.endsAtMs)} countsDown modifiers={modifiers} />;
	};

	const progressModifiers = [tint(content.accentColor), labelsHidden()];
	const progressBar = timer.isPaused ? (
		<ProgressView value={timer.remainingMs / content.durationMs} modifiers={progressModifiers} />
	) : (
		<ProgressView timerInterval={getInterval(timer.endsAtMs)} countsDown modifiers={progressModifiers} />
	);

	const summary = (
		<VStack spacing={10}>
			<HStack spacing={8}>
				<VStack alignment="leading" spacing={2}>
					<Text
						modifiers={[
							font({ size: 12, weight: 'bold' }),
							textCase('uppercase'),
							foregroundStyle(content.accentColor),
						]}
					>
						{environment.isStale ? content.finishedLabel : content.label}
					</Text>
					<Text modifiers={[font({ size: 17, weight: 'semibold' }), foregroundStyle(content.textColor), lineLimit(2)]}>
						{content.title}
					</Text>
				</VStack>
				<Spacer />
				{renderTime(36, content.textColor)}
			</HStack>
			{progressBar}
		</VStack>
	);

	const activeSymbol = timer.isPaused ? 'pause.fill' : 'timer';
	const icon = <Image systemName={environment.isStale ? 'checkmark' : activeSymbol} color={content.accentColor} />;

	return {
		banner: (
			<VStack modifiers={[padding({ all: 16 }), activityBackgroundTint(content.backgroundColor)]}>{summary}</VStack>
		),
		compactLeading: icon,
		compactTrailing: renderTime(14, content.accentColor),
		minimal: icon,
		expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{summary}</VStack>,
	};
}
