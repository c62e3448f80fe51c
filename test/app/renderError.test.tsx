import { screen } from '@testing-library/react-native';

import * as rootStackModule from '@/components/shell/RootStack';
import * as segmentBarModule from '@/components/ui/SegmentBar';
import { buildTestCard } from '@/test/support/builders';
import { pressButton, pressControl, replaceText } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

/** Makes a part of the editor throw, and returns once the recovery screen shows. */
async function crashEditor() {
	const { SegmentBar } = segmentBarModule;
	jest.spyOn(segmentBarModule, 'SegmentBar').mockImplementation(props => {
		if (props.role === 'radiogroup') throw new Error('Injected failure: render error');
		return SegmentBar(props);
	});
	await pressControl('radio', 'High priority');
	await screen.findByRole('heading', { name: 'Something went wrong' });
}

beforeEach(() => {
	// React logs each error that a boundary catches.
	jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('the recovery screen leads out of a screen that keeps failing', async () => {
	await renderApp({ path: '/card/Report', rows: { cards: [buildTestCard('Report')] } });
	await crashEditor();
	await pressButton('Go to Today');
	expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('the error is in the log that the screen shares', async () => {
	const app = await renderApp({ path: '/card/Report', rows: { cards: [buildTestCard('Report')] } });
	await crashEditor();
	await pressButton('Share the error log');
	await app.advanceTimers(100);
	expect(new TextDecoder().decode(app.fakes.fileSharer.sharedFiles[0].bytes)).toContain('render (1x)');
});

test('a retry shows the screen again with the text typed before the error', async () => {
	await renderApp({ path: '/card/Report', rows: { cards: [buildTestCard('Report')] } });
	await replaceText('Notes', 'Two pages');
	await crashEditor();
	jest.mocked(segmentBarModule.SegmentBar).mockRestore();
	await pressButton('Try again');
	expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Two pages');
});

test('a retry after an error outside every screen shows the hand again', async () => {
	jest.spyOn(rootStackModule, 'RootStack').mockImplementation(() => {
		throw new Error('Injected failure: render error');
	});
	await renderApp({ rows: { cards: [buildTestCard('Report')] } });
	await screen.findByRole('heading', { name: 'Something went wrong' });
	jest.mocked(rootStackModule.RootStack).mockRestore();
	await pressButton('Try again');
	expect(await screen.findByRole('heading', { name: 'Report' })).toBeOnTheScreen();
});
