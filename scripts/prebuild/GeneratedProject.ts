import type { ExpoConfig } from 'expo/config';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = process.cwd();
const EXCLUDED_ENTRIES = ['node_modules', 'ios', 'android', 'dev', 'dist', 'test', 'test-results', 'screenshots'];

/** The output of `expo prebuild` for a temporary copy of the project. It needs no vendor SDK and no network. */
export class GeneratedProject {
	readonly directory = mkdtempSync(path.join(tmpdir(), 'handful-prebuild-'));

	constructor(googleMapsApiKey = '') {
		for (const entry of readdirSync(PROJECT_ROOT)) {
			if (entry.startsWith('.') || EXCLUDED_ENTRIES.includes(entry)) continue;
			cpSync(path.join(PROJECT_ROOT, entry), this.getPath(entry), { recursive: true });
		}
		symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), this.getPath('node_modules'), 'junction');
		this.runExpoBinary('cli', ['prebuild', '--no-install'], { GOOGLE_MAPS_API_KEY: googleMapsApiKey });
	}

	getPath(relativePath: string): string {
		return path.join(this.directory, relativePath);
	}

	readText(relativePath: string): string {
		return readFileSync(this.getPath(relativePath), 'utf8');
	}

	/** Returns the Gradle project directory of every autolinked Expo module and React Native library. */
	listAndroidLibraryDirectories(): string[] {
		const readAutolinking = (command: string) =>
			JSON.parse(this.runExpoBinary('autolinking', [command, '--platform', 'android', '--json']));
		const modules: { projects: { sourceDir: string }[] }[] = readAutolinking('resolve').modules;
		const libraries: { platforms: { android: { sourceDir: string } } }[] = Object.values(
			readAutolinking('react-native-config').dependencies,
		);
		const projects = [
			...modules.flatMap(module => module.projects),
			...libraries.map(library => library.platforms.android),
		];
		return projects.map(project => project.sourceDir);
	}

	/** Returns the configuration that the app reads through expo-constants. */
	readPublicConfig(): ExpoConfig {
		return JSON.parse(this.runExpoBinary('cli', ['config', '--type', 'public', '--json']));
	}

	delete(): void {
		rmSync(this.directory, { recursive: true });
	}

	private runExpoBinary(name: string, commandArguments: string[], environment = {}): string {
		return execFileSync(process.execPath, [this.getPath(`node_modules/expo/bin/${name}`), ...commandArguments], {
			cwd: this.directory,
			encoding: 'utf8',
			stdio: 'pipe',
			env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
		});
	}
}
