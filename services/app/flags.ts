import { showWriteError } from '@/services/actions/toasts';

import type { AppContext } from './AppContext';

/** Sets a flag in the store at once and then persists it. A null `value` removes it. */
export async function setFlag(context: AppContext, name: string, value: string | null): Promise<void> {
	const flags = { ...context.store.getState().flags };
	if (value === null) delete flags[name];
	else flags[name] = value;
	context.store.setState({ flags });

	try {
		await context.adapters.flagStorage.write(name, value);
	} catch (error) {
		showWriteError(context, error);
	}
}
