/** The identifier of the end-of-focus notification. Reminder reconciliation ignores it. */
export const FOCUS_ALERT_ID = 'focus:end';
export const FOCUS_LENGTH_STEP_MIN = 5;

export const FOCUS_ROUTE = '/focus';
export const FOCUS_URL = 'handful://focus';
export const WIDGET_URL = 'handful:///';
