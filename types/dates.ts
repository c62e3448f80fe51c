/** A wall-clock date, `YYYY-MM-DD`. It does not shift with the time zone. */
export type LocalDate = string;

/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;

/** A wall-clock date and time, `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

/** A point in time, in the format of `Date.prototype.toISOString`. */
export type Instant = string;

/** One reading of the clock, as an instant and as wall-clock values. */
export interface Moment {
	instant: Instant;
	/** The date that the phone's clock shows. */
	calendarDate: LocalDate;
	time: LocalTime;
	/** The user's "today": until `dayStartTime` it is the day before `calendarDate`. */
	planningDate: LocalDate;
}
