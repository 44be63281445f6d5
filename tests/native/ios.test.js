import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {
  APP,
  exists,
  fromRoot,
  projectFiles,
  readBytes,
  readCode,
  readText,
  readXml,
} from './projectFiles';

const SOURCES = 'ios/EvCostTracker';
const XCODE_PROJECT = 'ios/EvCostTracker.xcodeproj';

const info = plist.parse(readText(`${SOURCES}/Info.plist`));
const appDelegate = readCode(`${SOURCES}/AppDelegate.swift`);
const sceneDelegate = readCode(`${SOURCES}/SceneDelegate.swift`);
// iOS connects the scene only after this method has returned.
const [, beforeReactNativeStarts] = appDelegate.match(
  /didFinishLaunchingWithOptions([\s\S]*?)return true/,
);

const { project } = xcode
  .project(fromRoot(`${XCODE_PROJECT}/project.pbxproj`))
  .parseSync().hash;
const objects = Object.assign({}, ...Object.values(project.objects));
const root = objects[project.rootObject];
const resolveAll = references => references.map(({ value }) => objects[value]);
const [target] = resolveAll(root.targets);
const phases = resolveAll(target.buildPhases);
const unquote = text => text.replace(/^"|"$/g, '');
const configurationsOf = owner =>
  resolveAll(objects[owner.buildConfigurationList].buildConfigurations);

/** [id, path] for each file under a group, but for those that Xcode supplies. */
function filesUnder(id, parentFolder) {
  const item = objects[id];
  if (unquote(item.sourceTree) !== '<group>') {
    return [];
  }
  const location = path.join(parentFolder, unquote(item.path ?? ''));
  return item.children
    ? item.children.flatMap(({ value }) => filesUnder(value, location))
    : [[id, location]];
}

const pathById = new Map(filesUnder(root.mainGroup, 'ios'));
const filesOfPhase = kind =>
  resolveAll(phases.find(({ isa }) => isa === kind).files).map(({ fileRef }) =>
    pathById.get(fileRef),
  );
const resources = filesOfPhase('PBXResourcesBuildPhase');

describe('the iOS project', () => {
  test('has the name, id and version of the app', () => {
    expect(info.CFBundleDisplayName).toBe(APP.displayName);
    expect(sceneDelegate).toContain(`withModuleName: "${APP.name}"`);
    expect(
      configurationsOf(target).map(({ name, buildSettings }) => [
        name,
        unquote(buildSettings.PRODUCT_BUNDLE_IDENTIFIER),
        buildSettings.MARKETING_VERSION,
      ]),
    ).toEqual([
      ['Debug', APP.id, APP.version],
      ['Release', APP.id, APP.version],
    ]);
  });

  test.each(projectFiles('ios', /\.(plist|xcprivacy|storyboard|xcscheme)$/))(
    '%s parses',
    file => {
      expect(() => readXml(file)).not.toThrow();
    },
  );

  test('refers only to objects that it defines', () => {
    const ids = [
      `${XCODE_PROJECT}/project.pbxproj`,
      `${XCODE_PROJECT}/xcshareddata/xcschemes/EvCostTracker.xcscheme`,
    ].flatMap(file => readText(file).match(/\b[0-9A-F]{24}\b/g));
    expect(ids.filter(id => !objects[id])).toEqual([]);
  });

  test('names only files that exist', () => {
    const named = [...pathById.values(), ...resources].filter(
      file => !file.startsWith('ios/Pods/'),
    );
    expect(named).toContain(`${SOURCES}/AppDelegate.swift`);
    expect(named.filter(file => !exists(file))).toEqual([]);
    expect(resources).toContain(
      `${SOURCES}/${info.UILaunchStoryboardName}.storyboard`,
    );
  });

  test('compiles every Swift file', () => {
    expect(filesOfPhase('PBXSourcesBuildPhase').sort()).toEqual(
      projectFiles(SOURCES, /\.swift$/),
    );
  });

  test('has one scene, and makes its window from it, as iOS 27 requires', () => {
    expect(info.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    });
    expect(sceneDelegate).toMatch(
      /class SceneDelegate: UIResponder, UIWindowSceneDelegate[\s\S]*UIWindow\(windowScene:[\s\S]*app\.window = window[\s\S]*startReactNative/,
    );
    expect(appDelegate).not.toMatch(/UIWindow\(|startReactNative/);
  });

  test('packs and registers the fonts', () => {
    const fonts = projectFiles('assets/fonts', /\.ttf$/);
    // The icon library's pod copies its font into the app.
    const iconFont =
      'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

    expect(resources).toEqual(expect.arrayContaining(fonts));
    expect(exists(iconFont)).toBe(true);
    expect(info.UIAppFonts).toEqual(
      [...fonts, iconFont].map(file => path.basename(file)),
    );
  });

  test('has a 1024-pixel icon with no alpha channel', () => {
    const iconSet = `${SOURCES}/Images.xcassets/AppIcon.appiconset`;
    const { images } = JSON.parse(readText(`${iconSet}/Contents.json`));
    const png = readBytes(`${iconSet}/${images[0].filename}`);
    const RGB = 2;

    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colourType: png[25],
    }).toEqual({ width: 1024, height: 1024, colourType: RGB });
  });
});

describe('privacy on iOS', () => {
  test('asks for no permission, background mode, file sharing or entitlement', () => {
    const asked = Object.keys(info).filter(key =>
      /UsageDescription|UIBackgroundModes|UIFileSharingEnabled/.test(key),
    );
    expect(asked).toEqual([]);
    expect(projectFiles('ios', /\.entitlements$/)).toEqual([]);
  });

  test('allows cleartext only in debug builds', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
    });
    const scripts = phases
      .filter(({ shellScript }) => shellScript?.includes('NSAppTransport'))
      .map(({ shellScript }) => JSON.parse(shellScript));
    expect(scripts).toEqual([
      expect.stringMatching(
        /^(?:(?!plutil).*\n)*if \[ "\$CONFIGURATION" = Debug \]; then\n +plutil .*NSAllowsLocalNetworking.*\nfi\n$/,
      ),
    ]);
  });

  test("keeps the database's folder out of backups", () => {
    expect(beforeReactNativeStarts).toContain('excludeDatabaseFromBackups()');
    expect(appDelegate).toMatch(
      /\.libraryDirectory[^}]*"NoBackup"[^}]*isExcludedFromBackup = true[^}]*try folder\.setResourceValues/,
    );
  });

  test('starts React Native with no HTTP cache', () => {
    expect(beforeReactNativeStarts).toContain('keepRequestsOffDisk()');
    expect(appDelegate).toMatch(
      /RCTSetCustomNSURLSessionConfigurationProvider \{[^}]*\.ephemeral[^}]*urlCache = nil/,
    );
  });

  test('packs a privacy manifest with no tracking and no collection', () => {
    const file = `${SOURCES}/PrivacyInfo.xcprivacy`;
    expect(resources).toContain(file);
    expect(plist.parse(readText(file))).toEqual({
      NSPrivacyAccessedAPITypes: expect.any(Array),
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });
});

describe('Google Maps on iOS', () => {
  test('is named before autolinking, which would take Apple Maps only', () => {
    expect(readCode('ios/Podfile')).toMatch(
      /pod 'react-native-maps\/Google'[\s\S]*use_native_modules!/,
    );
  });

  test('takes its key from an optional local file', () => {
    expect(info.GoogleMapsAPIKey).toBe('$(GOOGLE_MAPS_API_KEY)');
    expect(
      configurationsOf(root).map(({ baseConfigurationReference }) =>
        readCode(pathById.get(baseConfigurationReference)).trim(),
      ),
    ).toEqual(['#include? "Local.xcconfig"', '#include? "Local.xcconfig"']);
  });

  test('tells JavaScript if there is a key', () => {
    expect(appDelegate).toContain('forInfoDictionaryKey: "GoogleMapsAPIKey"');
    expect(sceneDelegate).toContain('initialProperties: ["hasMapsKey"');
  });

  test('opens no connection at launch and reports no crashes', () => {
    expect(appDelegate.match(/GMS\w+\.\w+\(\w*\)/g)).toEqual([
      'GMSServices.setAbnormalTerminationReportingEnabled(false)',
      'GMSServices.provideAPIKey(key)',
    ]);
  });
});
