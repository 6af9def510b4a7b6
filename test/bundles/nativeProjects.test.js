import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { APP, reactNative } from './support.js';

const read = file => fs.readFileSync(path.join(APP, file), 'utf8');
const list = folder => fs.readdirSync(path.join(APP, folder));
const captured = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]).sort();

const infoPlist = read('ios/Bayana/Info.plist');
const xcodeProject = read('ios/Bayana.xcodeproj/project.pbxproj');

test('every native library is linked on both platforms', async () => {
  const nativeLibraries = Object.keys(
    JSON.parse(read('package.json')).dependencies,
  ).filter(
    name =>
      name !== 'react-native' &&
      list(`node_modules/${name}`).includes('android'),
  );
  const { dependencies, project } = JSON.parse(
    (await reactNative(['config'])).stdout,
  );

  assert.ok(nativeLibraries.includes('react-native-keychain'));
  for (const platform of ['android', 'ios']) {
    assert.deepEqual(
      nativeLibraries.filter(name => !dependencies[name]?.platforms[platform]),
      [],
      platform,
    );
  }
  assert.deepEqual(
    new Set(captured(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g)),
    new Set([project.android.applicationId]),
  );
});

test('iOS copies and registers every font', () => {
  const fonts = list('src/assets/fonts').filter(name => name.endsWith('.ttf'));

  assert.deepEqual(
    captured(infoPlist, /<string>(.+\.ttf)</g),
    [...fonts, 'MaterialDesignIcons.ttf'].sort(),
  );
  assert.deepEqual(
    captured(xcodeProject, /\/\* (\S+\.ttf) in Resources \*\/,/g),
    fonts.sort(),
  );
});

test('each iOS permission is explained in both languages', () => {
  const permissions = captured(infoPlist, /<key>(\w+UsageDescription)</g);

  assert.ok(permissions.includes('NSCameraUsageDescription'));
  for (const language of ['en', 'sw']) {
    assert.deepEqual(
      captured(
        read(`ios/Bayana/${language}.lproj/InfoPlist.strings`),
        /^"(\w+)" = ".+";$/gm,
      ),
      permissions,
    );
  }
});

test('the image resizer is patched to build with current React Native and Xcode', () => {
  for (const file of [
    'react-native-image-resizer.podspec',
    'ios/ImageResizer.mm',
  ]) {
    assert.doesNotMatch(
      read(`node_modules/@bam.tech/react-native-image-resizer/${file}`),
      /RCT-Folly|AssetsLibrary/,
    );
  }
});
