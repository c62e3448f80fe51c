// Generates the native projects in temporary directories and checks their manifests, Info.plist and entitlements.
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { checkAndroid, checkAndroidWithMap } from './prebuild/checkAndroid';
import { checkIos } from './prebuild/checkIos';
import { GeneratedProject } from './prebuild/GeneratedProject';

const defaultProject = new GeneratedProject();
const projectWithMap = new GeneratedProject('placeholder-key');

describe('Android', () => checkAndroid(defaultProject));
describe('Android with a Google Maps key', () => checkAndroidWithMap(projectWithMap));
describe('iOS', () => checkIos(defaultProject));

test('the router has no sitemap route', () => {
	assert.equal(defaultProject.readPublicConfig().extra?.router.sitemap, false);
});

after(() => {
	defaultProject.delete();
	projectWithMap.delete();
});
