import { installCryptoPolyfill } from '@/adapters/core/expoCrypto';
import { exportIcal } from '@/lib/export/exportIcal';
import { buildTestCard } from '@/test/support/builders';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid', getRandomValues: array => array }));

const cards = [buildTestCard('Pay the rent', { dueAt: '2027-02-01T09:00' })];

// Hermes has no global `crypto`.
beforeEach(() => Object.defineProperty(globalThis, 'crypto', { configurable: true, value: undefined }));

test('ical-generator needs the polyfill', () => {
	expect(() => exportIcal(cards, 'Deadlines')).toThrow('randomUUID');
});

test('the iCal export works with the polyfill', () => {
	installCryptoPolyfill();
	expect(exportIcal(cards, 'Deadlines')).toContain('SUMMARY:Pay the rent');
});
