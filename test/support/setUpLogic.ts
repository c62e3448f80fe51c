import { runCleanUpTasks } from './cleanUp';

const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

// The logic tests see only the part of Intl that a phone has.
for (const name of Object.getOwnPropertyNames(Intl)) {
	if (!HERMES_INTL_MEMBERS.includes(name)) delete Intl[name];
}

afterEach(runCleanUpTasks);
