import type { TableName } from '@/types/tables';

type JsonObject = Record<string, unknown>;

/** Converts the members of a backup, which are not validated yet, from one version to the next. */
interface FormatUpgrade extends Partial<Record<TableName, (row: JsonObject) => JsonObject>> {
	settings?: (settings: JsonObject) => JsonObject;
}

/** The element at index `n` converts version `n + 1`. A released element never changes; append another. */
const FORMAT_UPGRADES: readonly FormatUpgrade[] = [
	{
		settings: settings => ({ ...settings, dayStartTime: '00:00', dailyHandNotificationTime: null, tagSchedules: [] }),
		cards: ({ isCustomized, ...card }) => ({
			...card,
			customizedFields: isCustomized === true ? ['plannedDate'] : [],
			reminderOffsets: null,
			repeatsReminder: false,
			ignoresClosingTime: false,
			extraReminderAt: null,
			pinnedDate: null,
			doneUtcOffsetMin: null,
		}),
		rules: rule => ({
			...rule,
			effectiveDate: null,
			pausedUntil: null,
			leadDays: 0,
			usesHolidayCalendar: false,
			holidays: {},
		}),
	},
];

export const BACKUP_VERSION = FORMAT_UPGRADES.length + 1;

function isJsonObject(value: unknown): value is JsonObject {
	return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the settings, or one row of a table, from a backup of `version` in the current format. */
export function upgradeValue(memberName: keyof FormatUpgrade, value: unknown, version: number): unknown {
	if (!isJsonObject(value)) return value;
	return FORMAT_UPGRADES.slice(version - 1).reduce((row, upgrade) => upgrade[memberName]?.(row) ?? row, value);
}
