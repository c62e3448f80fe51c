import { listDateShortcuts } from '@/lib/format/dateShortcuts';

function getShortcutDates(today, minimumDate) {
	return Object.fromEntries(listDateShortcuts(today, minimumDate).map(({ name, date }) => [name, date]));
}

test('on a Wednesday the weekend is Saturday and next week is Monday', () => {
	expect(getShortcutDates('2027-01-13')).toMatchObject({ weekend: '2027-01-16', nextWeek: '2027-01-18' });
});

test('on a Saturday the weekend is the following one', () => {
	expect(getShortcutDates('2027-01-16').weekend).toBe('2027-01-23');
});

test('shortcuts before the minimum date are left out', () => {
	expect(getShortcutDates('2027-01-13', '2027-01-14')).not.toHaveProperty('today');
});
