import { QUICK_ADD_DRAFT_FLAG } from '@/config/capture';
import { ONBOARDED_FLAG } from '@/config/onboarding';
import { dismissToast } from '@/services/actions/toasts';
import { setFlag } from '@/services/app/flags';
import { GEOFENCE_STATES_FLAG } from '@/services/location/geofenceStates';
import { buildTestCard } from '@/test/support/builders';
import { createTestAdapters, TestApp } from '@/test/support/startTestApp';

let fakes;

beforeEach(async () => {
	jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
	fakes = await createTestAdapters({ rows: { cards: [buildTestCard('Report')] } });
});

afterEach(() => jest.useRealTimers());

/** Lets every timeout on the way to the result of `promise` expire. */
async function advanceUntil(promise) {
	await jest.advanceTimersByTimeAsync(15_000);
	return promise;
}

describe.each(['failing', 'hanging'])('with flag storage that is %s', fault => {
	let app;

	beforeEach(async () => {
		await fakes.flagStorage.write('collapsedBuckets', 'someday');
		fakes.flagStorage.fault = fault;
		app = await advanceUntil(new TestApp(fakes).launch());
	});

	test('the deck opens', () => {
		expect(app.listHandTitles()).toEqual(['Report']);
	});

	test('onboarding is not shown again', () => {
		expect(app.state.flags).toHaveProperty(ONBOARDED_FLAG);
	});

	test('a flag keeps its value until the app closes', async () => {
		await advanceUntil(setFlag(app.context, 'name', 'value'));
		expect(app.state.flags.name).toBe('value');
	});

	test('a failed write is shown only once', async () => {
		expect(app.state.toast).toMatchObject({ tone: 'error' });
		dismissToast(app.context, app.state.toast.id);
		await advanceUntil(setFlag(app.context, 'name', 'value'));
		expect(app.state.toast).toBeNull();
	});

	test('the stored flags arrive once the storage works again', async () => {
		fakes.flagStorage.fault = null;
		await app.setClock('2027-01-13T09:01');
		expect(app.state.flags.collapsedBuckets).toBe('someday');
	});
});

test.each([
	[GEOFENCE_STATES_FLAG, '[["Report",{"regionId":"of'],
	[QUICK_ADD_DRAFT_FLAG, '{"current":{"text":"Call'],
	[QUICK_ADD_DRAFT_FLAG, ''],
])('%s truncated to %j is dropped at launch', async (name, value) => {
	await fakes.flagStorage.write(name, value);
	expect((await new TestApp(fakes).launch()).state.flags).not.toHaveProperty(name);
});
