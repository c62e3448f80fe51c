import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the paths of the TypeScript files under `directories` whose text matches `contentPattern`. */
export function listSourceFiles(directories: string[], contentPattern: RegExp): string[] {
	return directories
		.flatMap(directory =>
			readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(name => path.join(directory, name)),
		)
		.filter(filePath => /\.tsx?$/.test(filePath) && contentPattern.test(readFileSync(filePath, 'utf8')));
}
