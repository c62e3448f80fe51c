// Stateful mocks of expo-notifications, expo-location and expo-task-manager, written from their native sources.

/** What the operating system holds for the app. */
class LibrarySystem {
	pending = new Map();
	presented = new Map();
	categories = new Map();
	registeredTasks = new Set();
	regions = [];
	position = { latitude: 0, longitude: 0 };

	// These end with the process.
	taskExecutors = new Map();
	responseListeners = new Set();
	lastResponse = null;

	reset() {
		Object.assign(this, new LibrarySystem());
	}

	endProcess() {
		this.taskExecutors.clear();
		this.responseListeners.clear();
		this.lastResponse = null;
	}

	deliverUntil(date) {
		for (const request of this.pending.values()) {
			if (request.trigger.type !== 'date' || request.trigger.date > date) continue;
			this.pending.delete(request.identifier);
			this.presented.set(request.identifier, request);
		}
	}

	/** Returns the response to the button with `buttonTitle`, and reports it as NotificationsEmitter does. */
	pressButton(identifier, buttonTitle) {
		const request = this.presented.get(identifier);
		const buttons = this.categories.get(request.content.categoryIdentifier);
		const actionIdentifier = buttons.find(button => button.buttonTitle === buttonTitle).identifier;
		this.lastResponse = { actionIdentifier, notification: { request } };
		const response = this.lastResponse;
		for (const listener of this.responseListeners) listener(response);
		return response;
	}

	runTask(name, data, error) {
		if (!this.registeredTasks.has(name)) throw new Error(`Task "${name}" is not registered.`);
		return this.taskExecutors.get(name)({ data, error });
	}
}

export const librarySystem = new LibrarySystem();

/** Returns `response` as Android's NotificationSerializer hands it to a task, with the data as a JSON string. */
export function toAndroidTaskPayload({ actionIdentifier, notification: { request } }) {
	const { data, ...content } = request.content;
	const serializedRequest = { ...request, content: { ...content, dataString: JSON.stringify(data) } };
	return { actionIdentifier, notification: { request: serializedRequest } };
}

export const notificationsLibrary = {
	AndroidImportance: { HIGH: 6 },
	DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
	SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily' },
	setNotificationHandler() {},
	async setNotificationChannelAsync() {},
	setNotificationCategoryAsync: async (identifier, buttons) => librarySystem.categories.set(identifier, buttons),
	registerTaskAsync: async name => librarySystem.registeredTasks.add(name),
	async scheduleNotificationAsync({ identifier, content, trigger }) {
		const request = { identifier, trigger, content: JSON.parse(JSON.stringify(content)) };
		(trigger.type ? librarySystem.pending : librarySystem.presented).set(identifier, request);
		return identifier;
	},
	cancelScheduledNotificationAsync: async identifier => librarySystem.pending.delete(identifier),
	dismissNotificationAsync: async identifier => librarySystem.presented.delete(identifier),
	getAllScheduledNotificationsAsync: async () => [...librarySystem.pending.values()],
	getPresentedNotificationsAsync: async () => [...librarySystem.presented.values()].map(request => ({ request })),
	getLastNotificationResponse: () => librarySystem.lastResponse,
	clearLastNotificationResponse() {
		librarySystem.lastResponse = null;
	},
	addNotificationResponseReceivedListener(listener) {
		librarySystem.responseListeners.add(listener);
		return { remove: () => librarySystem.responseListeners.delete(listener) };
	},
};

export const locationLibrary = {
	Accuracy: { High: 4 },
	GeofencingEventType: { Enter: 1, Exit: 2 },
	hasServicesEnabledAsync: async () => true,
	getCurrentPositionAsync: async () => ({ coords: librarySystem.position }),
	async startGeofencingAsync(taskName, regions) {
		if (regions.length === 0) throw new Error('Regions array cannot be empty.');
		librarySystem.registeredTasks.add(taskName);
		librarySystem.regions = regions;
	},
};

export const taskManagerLibrary = {
	defineTask: (name, executor) => librarySystem.taskExecutors.set(name, executor),
	isTaskRegisteredAsync: async name => librarySystem.registeredTasks.has(name),
	unregisterTaskAsync: async name => librarySystem.registeredTasks.delete(name),
};
