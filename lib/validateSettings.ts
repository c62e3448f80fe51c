import {
	MAX_BUDGET_MIN,
	MAX_CLOSING_TIME,
	MAX_DAY_START_TIME,
	MAX_DEAL_SIZE,
	MAX_FOCUS_MIN,
	MIN_BUDGET_MIN,
	MIN_CLOSING_TIME,
	MIN_DEAL_SIZE,
	MIN_FOCUS_MIN,
} from '@/config/limits';
import type { Settings } from '@/types/settings';

import { ValidationError } from './errors';

function validateRange<Value extends number | string>(value: Value, minimum: Value, maximum: Value): void {
	if (!(value >= minimum && value <= maximum)) throw new ValidationError('settingOutOfRange', { minimum, maximum });
}

export function validateSettings({ dealSize, budgetMin, closingTime, dayStartTime, focusMin }: Settings): void {
	validateRange(dayStartTime, '00:00', MAX_DAY_START_TIME);
	validateRange(dealSize, MIN_DEAL_SIZE, MAX_DEAL_SIZE);
	validateRange(closingTime, MIN_CLOSING_TIME, MAX_CLOSING_TIME);
	validateRange(focusMin, MIN_FOCUS_MIN, MAX_FOCUS_MIN);
	if (budgetMin !== null) validateRange(budgetMin, MIN_BUDGET_MIN, MAX_BUDGET_MIN);
}
