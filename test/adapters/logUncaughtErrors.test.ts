import { logUncaughtErrors } from '@/adapters/logUncaughtErrors';
import { ERROR_LOG_FLAG, readErrorLog } from '@/services/app/errorLog';
import { createTestAdapters } from '@/test/support/startTestApp';

const originalHandler = ErrorUtils.getGlobalHandler();
let fakes;

beforeEach(async () => {
	fakes = await createTestAdapters();
});

afterEach(() => {
	ErrorUtils.setGlobalHandler(originalHandler);
	Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined });
});

/** Resolves to the stored log at the moment when the default handler would end the process. */
function reportFatalError() {
	return new Promise(resolve => {
		ErrorUtils.setGlobalHandler(() => resolve(fakes.flagStorage.flags.get(ERROR_LOG_FLAG)));
		logUncaughtErrors(fakes);
		ErrorUtils.getGlobalHandler()(new TypeError('Cannot read property of undefined'), true);
	});
}

test('a fatal error is stored before the default handler runs', async () => {
	expect(await reportFatalError()).toContain('uncaughtError');
});

test('the default handler runs although the log cannot be stored', async () => {
	jest.spyOn(fakes.flagStorage, 'write').mockRejectedValue(new Error('No space left on device'));
	expect(await reportFatalError()).toBeUndefined();
});

test('a release build logs an unhandled rejection', async () => {
	const enablePromiseRejectionTracker = ({ onUnhandled }) => onUnhandled(1, new RangeError());
	Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
	logUncaughtErrors(fakes);
	expect(await readErrorLog(fakes)).toMatchObject([{ source: 'unhandledRejection', summary: 'RangeError' }]);
});
