import {
	CalendarAccessLevel,
	createCalendar,
	EntityTypes,
	type ExpoCalendar,
	getCalendars,
	getDefaultCalendarSync,
	type Source,
	SourceType,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { i18n } from '@/locales/i18n';
import { DAY_PALETTE } from '@/styles/palettes';
import type { FocusCalendar } from '@/types/adapters/focus';
import { LANGUAGES } from '@/types/settings';

const ANDROID_SOURCE: Source = { name: 'Handful', type: SourceType.LOCAL, isLocalAccount: true };

function isLocalSource(source: Source): boolean {
	return source.isLocalAccount === true || source.type === SourceType.LOCAL;
}

/** Matches by title, because Android can give the id of a deleted calendar to another one. */
function findOwnCalendar(calendars: ExpoCalendar[]): ExpoCalendar | undefined {
	const titles: string[] = LANGUAGES.map(language => i18n.t('focus.calendar.name', { lng: language }));
	return calendars.find(
		calendar =>
			titles.includes(calendar.title) &&
			calendar.allowsModifications &&
			(Platform.OS === 'ios' || isLocalSource(calendar.source)),
	);
}

/** iOS hides the local source while an account synchronizes calendars, so only a source with a calendar is usable. */
function selectSource(calendars: ExpoCalendar[]): Source {
	if (Platform.OS === 'android') return ANDROID_SOURCE;
	const sources = calendars.map(calendar => calendar.source);
	return (
		sources.find(isLocalSource) ?? sources.find(source => source.name === 'iCloud') ?? getDefaultCalendarSync().source
	);
}

function createOwnCalendar(source: Source): Promise<ExpoCalendar> {
	return createCalendar({
		title: i18n.t('focus.calendar.name'),
		color: DAY_PALETTE.actionFocus,
		...(Platform.OS === 'ios'
			? { entityType: EntityTypes.EVENT, sourceId: source.id }
			: { name: 'focus', source, ownerAccount: source.name, accessLevel: CalendarAccessLevel.OWNER }),
	});
}

export const focusCalendar: FocusCalendar = {
	async getSyncedAccountName() {
		const calendars = await getCalendars(EntityTypes.EVENT);
		const source = findOwnCalendar(calendars)?.source ?? selectSource(calendars);
		return isLocalSource(source) ? null : source.name;
	},

	async createEvent({ title, notes, startsAt, endsAt }) {
		const calendars = await getCalendars(EntityTypes.EVENT);
		const calendar = findOwnCalendar(calendars) ?? (await createOwnCalendar(selectSource(calendars)));
		const event = await calendar.createEvent({
			title,
			notes,
			startDate: new Date(startsAt),
			endDate: new Date(endsAt),
		});
		return event.id;
	},
};
