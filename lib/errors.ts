import type { errors } from '@/locales/en/errors';
import { i18n } from '@/locales/i18n';

type ValidationErrorCode = keyof typeof errors.validation;

/** Input that breaks a rule of the product. `code` selects the message that the user reads. */
export class ValidationError extends Error {
	constructor(
		readonly code: ValidationErrorCode,
		readonly parameters: Record<string, string | number> = {},
	) {
		super(`Validation failed: ${code} ${JSON.stringify(parameters)}`);
		this.name = 'ValidationError';
	}
}

/** Returns the user's message for an error that stopped a write. */
export function describeWriteError(error: unknown): string {
	if (!(error instanceof ValidationError)) return i18n.t('errors.writeFailed');
	return i18n.t(`errors.validation.${error.code}`, error.parameters);
}
