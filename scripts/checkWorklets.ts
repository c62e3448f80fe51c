// Fails when a worklet calls a function that is not one. Such a call throws on a phone's UI thread, but works in the
// browser and in Jest, which have one thread. The Babel plugin of react-native-worklets decides what is a worklet.
import { type NodePath, parseSync, transformFileSync, traverse, types } from '@babel/core';
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { listSourceFiles } from './listSourceFiles';

const SOURCE_DIRECTORIES = ['app', 'components', 'hooks', 'lib', 'styles'];
/** A file without a match has no worklet. */
const WORKLET_FILE_PATTERN = /'worklet'|react-native-(reanimated|worklets|gesture-handler)/;
const UI_THREAD_PACKAGES = ['react-native-reanimated', 'react-native-worklets', 'react-native-gesture-handler'];
const SHARED_VALUE_METHODS = ['get', 'set', 'modify'];

function isWorkletFactoryCall(node: types.Node | null | undefined): boolean {
	if (!types.isCallExpression(node) || !types.isFunctionExpression(node.callee)) return false;
	return node.callee.id?.name.endsWith('Factory') ?? false;
}

/** The React Compiler declares a function as `const name = t0`, after it has assigned that function to `t0`. */
function isCachedWorklet(init: types.Node | null | undefined, scope: NodePath['scope']): boolean {
	const assignments = types.isIdentifier(init) ? (scope.getBinding(init.name)?.constantViolations ?? []) : [];
	return assignments.some(({ node }) => types.isAssignmentExpression(node) && isWorkletFactoryCall(node.right));
}

function compileFile(filePath: string) {
	// The React Compiler runs first, as in a build. It can move a callback out of a worklet.
	const plugins = ['babel-plugin-react-compiler', 'react-native-worklets/plugin'];
	const options = { presets: ['@babel/preset-typescript'], plugins };
	const ast = transformFileSync(filePath, { ...options, configFile: false, ast: true })?.ast;
	assert.ok(ast);
	const workletSources: string[] = [];
	const workletNames = new Set<string>();
	const importSources = new Map<string, string>();
	traverse(ast, {
		ImportDeclaration({ node }) {
			for (const { local } of node.specifiers) importSources.set(local.name, node.source.value);
		},
		// The plugin emits `const _worklet_1_init_data = { code }`, and passes that to a factory in the function's place.
		VariableDeclarator({ node: { id, init }, scope }) {
			if (!types.isIdentifier(id)) return;
			if (id.name.endsWith('_init_data') && types.isObjectExpression(init)) {
				const [code] = init.properties;
				if (types.isObjectProperty(code) && types.isStringLiteral(code.value)) workletSources.push(code.value.value);
			} else if (isWorkletFactoryCall(init) || isCachedWorklet(init, scope)) {
				workletNames.add(id.name);
			}
		},
	});
	return { workletSources, workletNames, importSources };
}

/** Lists the calls that a worklet makes on variables that it captures: `name()` and `name.….method()`. */
function listCapturedCalls(workletSource: string): { name: string; method?: string }[] {
	const ast = parseSync(workletSource, { configFile: false });
	assert.ok(ast);
	const calls: { name: string; method?: string }[] = [];
	traverse(ast, {
		enter({ node, scope }) {
			if (!types.isCallExpression(node) && !types.isOptionalCallExpression(node)) return;
			let root: types.Node = node.callee;
			let method: string | undefined;
			while (types.isMemberExpression(root) || types.isOptionalMemberExpression(root)) {
				method ??= types.isIdentifier(root.property) ? root.property.name : '';
				root = root.object;
			}
			if (!types.isIdentifier(root)) return;
			const isCaptured = scope.getBinding(root.name)?.path.toString().endsWith('this.__closure');
			if (isCaptured) calls.push({ name: root.name, method });
		},
	});
	return calls;
}

const files = new Map(
	listSourceFiles(SOURCE_DIRECTORIES, WORKLET_FILE_PATTERN).map(filePath => [
		filePath.replace(/\.tsx?$/, ''),
		compileFile(filePath),
	]),
);

function canCallOnUiThread(modulePath: string, name: string, method?: string): boolean {
	const source = files.get(modulePath)?.importSources.get(name);
	if (source && UI_THREAD_PACKAGES.includes(source)) return true;
	if (method !== undefined) {
		return SHARED_VALUE_METHODS.includes(method) || method in Array.prototype || method in String.prototype;
	}
	let declaringPath = modulePath;
	if (source) declaringPath = source.startsWith('@/') ? source.slice(2) : path.join(modulePath, '..', source);
	return files.get(path.normalize(declaringPath))?.workletNames.has(name) ?? false;
}

test('the project has worklets that call each other', () => {
	assert.ok([...files.values()].some(file => file.workletSources.flatMap(listCapturedCalls).length > 0));
});

test('worklets call only worklets', () => {
	const faults = [...files].flatMap(([modulePath, { workletSources }]) =>
		workletSources
			.flatMap(listCapturedCalls)
			.filter(({ name, method }) => !canCallOnUiThread(modulePath, name, method))
			.map(({ name, method }) => `${modulePath}: ${method ? `${name}.${method}` : name} is not a worklet`),
	);
	assert.deepEqual(faults, []);
});
