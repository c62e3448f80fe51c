import { isSecondSwipe, recordSwipe } from '@/components/ui/doubleTap';
import { DOUBLE_TAP } from '@/styles/tokens';

jest.useFakeTimers();

test('a swipe that begins within the timeout of the last one is a second swipe', () => {
	recordSwipe();
	jest.advanceTimersByTime(DOUBLE_TAP.timeoutMs);
	expect(isSecondSwipe()).toBe(true);
});

test('a swipe that begins after the timeout is a new one', () => {
	recordSwipe();
	jest.advanceTimersByTime(DOUBLE_TAP.timeoutMs + 1);
	expect(isSecondSwipe()).toBe(false);
});

test('setting the clock back blocks no swipe', () => {
	recordSwipe();
	jest.setSystemTime(Date.now() - 60_000);
	expect(isSecondSwipe()).toBe(false);
});
