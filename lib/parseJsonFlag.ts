import * as v from 'valibot';

/** Returns the JSON in `flagValue`, or undefined if the flag is unset, truncated or does not match `schema`. */
export function parseJsonFlag<Value>(
	flagValue: string | undefined,
	schema: v.GenericSchema<unknown, Value>,
): Value | undefined {
	if (flagValue === undefined) return undefined;
	try {
		return v.parse(schema, JSON.parse(flagValue));
	} catch {
		return undefined;
	}
}
