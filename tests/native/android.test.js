import path from 'node:path';
import { createAppFolder } from '@/services/app/folder';
import {
  APP,
  exists,
  projectFiles,
  readCode,
  readXml,
  run,
} from './projectFiles';

const MAIN = 'android/app/src/main';
const SOURCES = `${MAIN}/java/com/evcosttracker`;
const NEEDED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
];

const BILLING = 'com.android.vending.BILLING';

const readManifest = file => readXml(file).manifest[0];
const nameOf = element => element['android:name'];
const isRemoved = element => element['tools:node'] === 'remove';
const permissionsOf = element =>
  Object.keys(element)
    .filter(tag => tag.startsWith('uses-permission'))
    .flatMap(tag => element[tag]);

const manifest = readManifest(`${MAIN}/AndroidManifest.xml`);
const [application] = manifest.application;
const [extractionRules] = readXml(
  `${MAIN}/res/${application['android:dataExtractionRules'].slice(1)}.xml`,
)['data-extraction-rules'];
const gradle = readCode('android/app/build.gradle');
const mainActivity = readCode(`${SOURCES}/MainActivity.kt`);

describe('the Android project', () => {
  test('has the name, id and version of the app', () => {
    const [strings] = readXml(`${MAIN}/res/values/strings.xml`).resources;
    expect(strings.string).toContainEqual({
      name: 'app_name',
      '#text': APP.displayName,
    });
    expect(gradle).toContain(`applicationId "${APP.id}"`);
    expect(gradle).toContain(`versionName "${APP.version}"`);
    expect(mainActivity).toContain(
      `getMainComponentName(): String = "${APP.name}"`,
    );
  });

  test.each(projectFiles('android', /\.xml$/))('%s parses', file => {
    expect(() => readXml(file)).not.toThrow();
  });

  test('names only resources that exist', () => {
    const defined = projectFiles(`${MAIN}/res`).flatMap(file => {
      const [type] = path.basename(path.dirname(file)).split('-');
      return type === 'values'
        ? Object.entries(readXml(file).resources[0]).flatMap(([tag, items]) =>
            items.map(({ name }) => `@${tag}/${name}`),
          )
        : `@${type}/${path.parse(file).name}`;
    });
    const named = projectFiles(MAIN, /\.xml$/)
      .flatMap(file => JSON.stringify(readXml(file)).match(/@\w+\/\w+/g) ?? [])
      // These come with AppCompat.
      .filter(name => !name.includes('/abc_'));

    expect(named).toContain('@mipmap/ic_launcher');
    expect(named.filter(name => !defined.includes(name))).toEqual([]);
  });

  test('names only classes that exist', () => {
    const classes = [application, ...application.activity].map(
      element => `${SOURCES}/${nameOf(element).slice(1)}.kt`,
    );
    expect(classes.filter(file => !exists(file))).toEqual([]);
  });

  test('packs the fonts where React Native looks for them', () => {
    const [, assets] = gradle.match(/assets\.srcDirs \+= "(.+)"/);
    expect(projectFiles(path.join('android/app', assets, 'fonts'))).toEqual(
      expect.arrayContaining([
        'assets/fonts/Inter-Regular.ttf',
        'assets/fonts/Inter-SemiBold.ttf',
      ]),
    );
  });

  test('refuses a release with no upload key, naming what to set', () => {
    const [, required] = gradle.match(/missingUploadSettings = \[([^\]]+)\]/);
    const [, used] = gradle.match(/upload \{([^}]+)\}/);
    const [, release] = gradle.match(/release \{([\s\S]+?)minifyEnabled/);

    expect(required.match(/EV_\w+/g)).toEqual(used.match(/EV_\w+/g));
    expect(release.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.upload',
    ]);
    expect(gradle).toMatch(
      /"preReleaseBuild" && !hasUploadKey[^}]*throw new GradleException\(.*missingUploadSettings/,
    );
  });

  test('has no backup rule with a subfolder where the release lint forbids one', () => {
    const forbidden = Object.values(extractionRules)
      .flatMap(([{ include = [], exclude = [] }]) => [...include, ...exclude])
      .filter(({ domain }) => ['database', 'sharedpref'].includes(domain))
      .filter(rule => rule.path.includes('/'));
    expect(forbidden).toEqual([]);
  });

  test("keeps Play's payment sheet open while the owner is in a bank's app", () => {
    expect(application.activity[0]['android:launchMode']).toBe('singleTop');
  });

  test('empties a document before saving over it', () => {
    const picker = readCode(
      'node_modules/@react-native-documents/picker/android/src/main/java/com/reactnativedocumentpicker/FileOperations.kt',
    );
    expect(picker.match(/openOutputStream\(.*\)/g)).toEqual([
      'openOutputStream(targetUri, "wt")',
    ]);
  });

  test('sets up screens and the back button for React Navigation', () => {
    expect(mainActivity).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
    expect(application['android:enableOnBackInvokedCallback']).toBe('false');
  });
});

describe('privacy on Android', () => {
  test('asks for the network and nothing else', () => {
    const asked = projectFiles('android', /AndroidManifest\.xml$/)
      .flatMap(file => permissionsOf(readManifest(file)))
      .filter(permission => !isRemoved(permission));
    expect(asked.map(nameOf).sort()).toEqual(NEEDED_PERMISSIONS);
  });

  test("the tip module adds Play's billing permission and nothing else", () => {
    const asked = projectFiles('modules', /AndroidManifest\.xml$/).flatMap(
      file => permissionsOf(readManifest(file)),
    );
    expect(asked.map(nameOf)).toEqual([BILLING]);
  });

  test('the tip module starts nothing at launch', () => {
    const [manifestFile] = projectFiles('modules', /AndroidManifest\.xml$/);
    const code = projectFiles('modules', /\.kt$/).map(readCode).join('');
    expect(readManifest(manifestFile).application).toBeUndefined();
    expect(code).toContain('needsEagerInit = false');
    expect(
      code.match(
        /\S+ \{\s*BillingClient\.newBuilder|BillingClient\.newBuilder/g,
      ),
    ).toEqual([expect.stringMatching(/^lazy \{/)]);
  });

  test('removes every other permission that a library brings', () => {
    const { dependencies, reactNativePath } = JSON.parse(
      run(process.execPath, 'node_modules/react-native/cli.js', 'config'),
    );
    const declared = Object.values(dependencies)
      .flatMap(({ platforms }) => platforms.android?.sourceDir ?? [])
      .concat(`${reactNativePath}/ReactAndroid`)
      .flatMap(folder => [
        `${folder}/src/main/AndroidManifest.xml`,
        `${folder}/src/main/AndroidManifestNew.xml`,
        `${folder}/src/release/AndroidManifest.xml`,
      ])
      .filter(exists)
      .flatMap(file => permissionsOf(readManifest(file)))
      .map(nameOf);
    // Gradle fetches WorkManager for react-native-maps, so its manifest is not here.
    const fromWorkManager = [
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.WAKE_LOCK',
    ];
    const settled = [
      ...NEEDED_PERMISSIONS,
      BILLING,
      ...permissionsOf(manifest).filter(isRemoved).map(nameOf),
    ];

    expect(declared).toContain('android.permission.ACCESS_NETWORK_STATE');
    expect(
      [...declared, ...fromWorkManager].filter(name => !settled.includes(name)),
    ).toEqual([]);
  });

  test('allows no backup', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  test('gives cloud backup nothing', () => {
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    expect(extractionRules['cloud-backup']).toEqual([
      { exclude: domains.map(domain => ({ domain, path: '.' })) },
    ]);
  });

  test("gives a new phone the database's folder and nothing else", () => {
    const [, location] = readCode('src/services/phone/index.js').match(
      /location: '(\w+)'/,
    );
    // op-sqlite puts a relative location under Android's database folder.
    expect(
      readCode(
        'node_modules/@op-engineering/op-sqlite/android/src/main/java/com/op/sqlite/OPSQLiteBridge.kt',
      ),
    ).toContain('context.getDatabasePath(');
    const inTransit = createAppFolder({
      location,
      fileSystem: { databasesFolder: 'databases' },
    }).transitFile('export.csv');
    expect(extractionRules['device-transfer']).toEqual([
      {
        include: [{ domain: 'root', path: `databases/${location}` }],
        exclude: [{ domain: 'root', path: path.dirname(inTransit.path) }],
      },
    ]);
  });

  test("leaves cleartext to React Native's plugin, which refuses it in release builds", () => {
    expect(application['android:usesCleartextTraffic']).toBe(
      '${usesCleartextTraffic}',
    );
    expect(application['android:networkSecurityConfig']).toBeUndefined();
    expect(gradle).not.toContain('usesCleartextTraffic');
    expect(projectFiles('android', /AndroidManifest\.xml$/)).toHaveLength(1);
  });

  test('starts React Native with no HTTP cache and no redirects', () => {
    expect(readCode(`${SOURCES}/MainApplication.kt`)).toMatch(
      /setOkHttpClientFactory \{[^}]*\.cache\(null\)\.followRedirects\(false\)\.build\(\)\s*\}\s*loadReactNative/,
    );
  });

  test('downloads no emoji font', () => {
    const removed = application.provider
      .flatMap(provider => provider['meta-data'])
      .filter(isRemoved);
    expect(removed.map(nameOf)).toContain(
      'androidx.emoji2.text.EmojiCompatInitializer',
    );
  });
});

test('Android takes the Maps key from the build, and tells JavaScript if there is one', () => {
  expect(application['meta-data']).toContainEqual({
    'android:name': 'com.google.android.geo.API_KEY',
    'android:value': '${googleMapsApiKey}',
  });
  expect(gradle).toContain('getProperty("GOOGLE_MAPS_API_KEY", "")');
  expect(gradle).toContain(
    'manifestPlaceholders["googleMapsApiKey"] = mapsKey',
  );
  expect(gradle).toContain('buildConfigField "boolean", "HAS_MAPS_KEY"');
  expect(mainActivity).toContain('"hasMapsKey", BuildConfig.HAS_MAPS_KEY');
});
