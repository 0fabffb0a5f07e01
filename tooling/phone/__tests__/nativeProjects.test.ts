import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { version } from '../../../package.json';
import logoPaths from '../../../src/assets/logoPaths.json';
import { colors, fontFamilies } from '../../../src/theme/tokens';

const FONT_FILES = Object.values(fontFamilies).map(family => `${family}.ttf`);

const readText = path => readFileSync(path, 'utf8');

describe('iOS', () => {
  const project = xcode.project('ios/Inkloom.xcodeproj/project.pbxproj').parseSync();
  const { objects } = project.hash.project;

  function listGroupFiles(name) {
    const group = project.pbxGroupByName(name);
    return group.children.map(({ value }) =>
      join('ios', group.path ?? '', objects.PBXFileReference[value].path.replaceAll('"', '')),
    );
  }

  function listPhaseFiles(phase) {
    return phase.files.map(({ value }) => objects.PBXBuildFile[value].fileRef_comment);
  }

  test.each(['Inkloom', 'Fonts'])('every file of the %s group exists', name => {
    expect(listGroupFiles(name).filter(path => !existsSync(path))).toEqual([]);
  });

  test('every Swift file is compiled', () => {
    const swiftFiles = readdirSync('ios/Inkloom').filter(name => name.endsWith('.swift'));

    expect(listPhaseFiles(project.pbxSourcesBuildPhaseObj()).sort()).toEqual(swiftFiles);
  });

  test.each([...FONT_FILES, 'PrivacyInfo.xcprivacy'])('%s is bundled', name => {
    expect(listPhaseFiles(project.pbxResourcesBuildPhaseObj())).toContain(name);
  });

  test("Info.plist registers the theme's fonts", () => {
    const { UIAppFonts } = plist.parse(readText('ios/Inkloom/Info.plist'));

    expect(new Set(UIAppFonts)).toEqual(new Set(FONT_FILES));
  });

  test('Info.plist has no exception for cleartext traffic', () => {
    expect(plist.parse(readText('ios/Inkloom/Info.plist')).NSAppTransportSecurity).toBeUndefined();
  });

  test('the version is that of package.json', () => {
    expect(project.getBuildProperty('MARKETING_VERSION', 'Release')).toBe(version);
  });
});

describe('Android', () => {
  const directory = 'android/app/src/main';
  const xmlPaths = readdirSync(directory, { recursive: true })
    .filter(path => path.endsWith('.xml'))
    .map(path => join(directory, path));

  function listResources(path) {
    const [type] = basename(dirname(path)).split('-');
    if (type !== 'values') {
      return [`@${type}/${basename(path, '.xml')}`];
    }
    const elements = [...readText(path).matchAll(/<(\w+) name="(\w+)"/g)];
    return elements.map(([, tag, name]) => `@${tag}/${name}`);
  }

  test('every resource reference resolves', () => {
    const resources = xmlPaths.flatMap(listResources);
    // AppCompat defines the names that start with abc_.
    const references = xmlPaths.flatMap(path => readText(path).match(/@\w+\/(?!abc_)\w+/g) ?? []);

    expect(references.filter(reference => !resources.includes(reference))).toEqual([]);
  });

  test('the colours are those of the theme', () => {
    const elements = [
      ...readText(`${directory}/res/values/colors.xml`).matchAll(/"(\w+)">(#\w+)/g),
    ];

    expect(colors).toMatchObject(Object.fromEntries(elements.map(([, name, hex]) => [name, hex])));
  });

  test.each(Object.keys(logoPaths))("the launch logo has the app's %s path", name => {
    expect(readText(`${directory}/res/drawable/launch_logo.xml`)).toContain(logoPaths[name]);
  });

  test('the version is that of package.json', () => {
    expect(readText('android/app/build.gradle')).toContain(`versionName "${version}"`);
  });
});
