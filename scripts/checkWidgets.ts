// Builds the widget runtime with expo-widgets' own script, as Xcode and Gradle do, and checks every layout against it.
// A `'widget'` function is sent to that runtime as text, so it can use only its parameters and the runtime's globals.
import { parseSync, transformFileSync, traverse } from '@babel/core';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { createContext, runInContext } from 'node:vm';

import { listSourceFiles } from './listSourceFiles';

const BUILD_SCRIPT = 'node_modules/expo-widgets/scripts/build-bundle.mjs';
const LAYOUT_FILES = {
	ios: ['adapters/focus/handWidget.ios.tsx', 'adapters/focus/FocusActivity.tsx'],
	android: ['adapters/focus/handWidget.android.tsx'],
};

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'handful-widgets-'));

function buildRuntime(platform: string): string {
	const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
	execFileSync(process.execPath, [BUILD_SCRIPT, process.cwd(), platform, bundlePath], {
		stdio: 'pipe',
		env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
	});
	return readFileSync(bundlePath, 'utf8');
}

/** Returns the text that Babel makes of each `'widget'` function in a release build. */
function listLayoutSources(filePath: string, platform: string): string[] {
	const caller = { name: 'metro', platform, isDev: false, engine: 'hermes' };
	const ast = transformFileSync(filePath, { caller, ast: true })?.ast;
	assert.ok(ast);
	const sources: string[] = [];
	traverse(ast, {
		TemplateElement({ node }) {
			if (node.value.cooked?.startsWith('function')) sources.push(node.value.cooked);
		},
	});
	return sources;
}

function listFreeVariables(source: string): string[] {
	const ast = parseSync(`(${source})`, { configFile: false });
	assert.ok(ast);
	const names = new Set<string>();
	traverse(ast, {
		ReferencedIdentifier({ node, scope }) {
			if (!scope.getBinding(node.name)) names.add(node.name);
		},
	});
	return [...names];
}

for (const [platform, filePaths] of Object.entries(LAYOUT_FILES)) {
	describe(platform, () => {
		const runtime = createContext();
		before(() => runInContext(buildRuntime(platform), runtime));

		for (const filePath of filePaths) {
			test(`${filePath} uses only what the widget runtime defines`, () => {
				const sources = listLayoutSources(filePath, platform);
				assert.equal(sources.length, 1);
				const names = sources.flatMap(listFreeVariables);
				const undefinedNames = names.filter(name => !runInContext(`'${name}' in globalThis`, runtime));
				assert.deepEqual(undefinedNames, []);
			});
		}
	});
}

test('LAYOUT_FILES lists every file with a layout', () => {
	const filePaths = listSourceFiles(['adapters'], /'widget';/);
	assert.deepEqual(filePaths.sort(), Object.values(LAYOUT_FILES).flat().sort());
});

after(() => rmSync(outputDirectory, { recursive: true }));
