import * as composeViews from '@expo/ui/jetpack-compose';
import * as composeModifiers from '@expo/ui/jetpack-compose/modifiers';
import * as swiftViews from '@expo/ui/swift-ui';
import * as swiftModifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';

import { cardContent, compileLayout, listTexts, messageContent } from './fixtures';

jest.mock('expo-widgets', () => ({
	createWidget: jest.fn(() => ({ updateTimeline: jest.fn(), updateSnapshot: jest.fn() })),
}));

/** Loads one platform's file, and returns its adapter, its layout source and the native widget that it created. */
function loadWidget(platform) {
	const { homeWidget } = jest.requireActual(`@/adapters/focus/handWidget.${platform}`);
	return [homeWidget, createWidget.mock.lastCall[1], createWidget.mock.results.at(-1).value];
}

const [iosWidget, iosSource, nativeIosWidget] = loadWidget('ios');
const [androidWidget, androidSource, nativeAndroidWidget] = loadWidget('android');
const timeline = [
	{ startsAt: '2027-01-13T15:00:00.000Z', content: cardContent },
	{ startsAt: '2027-01-14T05:00:00.000Z', content: messageContent },
];

describe('on iOS', () => {
	const renderLayout = compileLayout(iosSource, { ...swiftViews, ...swiftModifiers });
	const environment = { widgetFamily: 'systemSmall', widgetRenderingMode: 'fullColor' };

	test('every entry reaches the timeline', () => {
		iosWidget.update(timeline);
		expect(nativeIosWidget.updateTimeline).toHaveBeenCalledWith([
			{ date: new Date('2027-01-13T15:00:00Z'), props: cardContent },
			{ date: new Date('2027-01-14T05:00:00Z'), props: messageContent },
		]);
	});

	test('a card shows its estimate, the count and its title', () => {
		expect(listTexts(renderLayout(cardContent, environment))).toEqual(['25', '3 left', 'Review the catalogue']);
	});

	test('a message shows the date and both lines', () => {
		expect(listTexts(renderLayout(messageContent, environment))).toEqual(['Wed 13 Jan', 'Tap to', 'deal']);
	});

	test('a tap opens the app', () => {
		expect(renderLayout(cardContent, environment).props.modifiers).toContainEqual(
			swiftModifiers.widgetURL('handful:///'),
		);
	});

	test('a tinted home screen gets no opaque background', () => {
		const layout = renderLayout(cardContent, { ...environment, widgetRenderingMode: 'accented' });
		expect(layout.props.modifiers).toContainEqual(swiftModifiers.background('clear'));
	});
});

describe('on Android', () => {
	const renderLayout = compileLayout(androidSource, { ...composeViews, ...composeModifiers });

	test('the current entry becomes the snapshot', () => {
		androidWidget.update(timeline);
		expect(nativeAndroidWidget.updateSnapshot).toHaveBeenCalledWith(cardContent);
	});

	test("a card shows the hand's date", () => {
		expect(listTexts(renderLayout(cardContent))).toEqual(['WED 13 JAN', 'Review the catalogue', '●●', '3 LEFT', '25']);
	});

	test('a message shows the date and both lines', () => {
		expect(listTexts(renderLayout(messageContent))).toEqual(['WED 13 JAN', 'TAP TO', 'DEAL']);
	});

	test('a tap opens the app', () => {
		expect(renderLayout(cardContent).props.modifiers).toContainEqual(composeModifiers.openURL('handful:///'));
	});
});
