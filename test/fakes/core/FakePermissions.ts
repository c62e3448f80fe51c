import type { PermissionName, Permissions, PermissionStatus } from '@/types/adapters/permissions';

/** Every permission starts undetermined. A prompt grants it unless `promptAnswers` says otherwise. */
export class FakePermissions implements Permissions {
	readonly statuses: Partial<Record<PermissionName, PermissionStatus>> = {};
	readonly promptAnswers: Partial<Record<PermissionName, PermissionStatus>> = {};
	readonly promptedNames: PermissionName[] = [];
	readonly openedSettings: PermissionName[] = [];

	async getStatus(name: PermissionName): Promise<PermissionStatus> {
		return this.statuses[name] ?? 'undetermined';
	}

	async request(name: PermissionName): Promise<PermissionStatus> {
		if ((await this.getStatus(name)) === 'undetermined') {
			this.promptedNames.push(name);
			this.statuses[name] = this.promptAnswers[name] ?? 'granted';
		}
		return this.getStatus(name);
	}

	async openSettings(name: PermissionName): Promise<void> {
		this.openedSettings.push(name);
	}
}
