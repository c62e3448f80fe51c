import { Platform } from 'react-native';

import { createLocationMonitor } from '@/adapters/reminders/createLocationMonitor';
import { createNotifier } from '@/adapters/reminders/createNotifier';
import { defineBackgroundTasks } from '@/adapters/reminders/defineBackgroundTasks';
import { initializeApp, stopApp } from '@/services/app/initializeApp';
import { createPermittedAdapters } from '@/test/support/reminders';
import { TestApp } from '@/test/support/startTestApp';

import { librarySystem } from './mockLibraries';

/** A phone that runs the real adapters over `mockLibraries`. Its database and flags outlive the app's process. */
export class MockPhone {
	private adapters = null;

	private constructor(
		readonly fakes,
		private readonly extraAdapters,
	) {}

	/** `extraAdapters` replace their fakes in each process. The other options are those of `createPermittedAdapters`. */
	static async create(platform, { extraAdapters = {}, ...options }) {
		Platform.OS = platform;
		librarySystem.reset();
		return new MockPhone(await createPermittedAdapters(options), extraAdapters);
	}

	/** Does what the entry file does. The app itself starts with the interface or with a task. */
	startProcess(isForeground) {
		this.fakes.lifecycle.setForeground(isForeground);
		const realAdapters = { notifier: createNotifier(), locationMonitor: createLocationMonitor() };
		this.adapters = { ...this.fakes, ...realAdapters, ...this.extraAdapters };
		defineBackgroundTasks(this.adapters);
	}

	/** Returns the app of the current process, or opens it in a new one. */
	openApp() {
		if (!this.adapters) this.startProcess(true);
		return new TestApp(this.adapters).launch();
	}

	async killApp() {
		await stopApp(await initializeApp(this.adapters));
		this.adapters = null;
		librarySystem.endProcess();
	}

	/** Sets the clock, and delivers the notifications that are due by then. */
	setClock(now) {
		librarySystem.deliverUntil(new Date(now));
		this.fakes.clock.setNow(now);
	}

	/** Resolves when the task has returned, after which the system may suspend the process. */
	runTask(name, data, error = null) {
		if (!this.adapters) this.startProcess(false);
		return librarySystem.runTask(name, data, error);
	}
}
