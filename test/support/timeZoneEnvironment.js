const { TestEnvironment } = require('jest-environment-node');

/** Adds the global `setTimeZone(name)`. Inside the sandbox `process.env` is a copy that `Date` ignores. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
	defaultTimeZone = process.env.TZ;

	async setup() {
		await super.setup();
		this.global.setTimeZone = timeZone => {
			process.env.TZ = timeZone;
		};
	}

	handleTestEvent(event) {
		if (event.name === 'test_done') process.env.TZ = this.defaultTimeZone;
	}
};
