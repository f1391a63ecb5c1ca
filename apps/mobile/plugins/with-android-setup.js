const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  withProjectBuildGradle,
} = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

const STORAGE_LIMIT = 'AsyncStorage_db_size_in_MB';

const NOTIFEE_REPOSITORY = `
// Notifee's core is not on any public Maven repository: it comes inside the npm package.
def notifeePackage = providers.exec {
  workingDir rootDir
  commandLine "node", "--print", "require.resolve('@notifee/react-native/package.json')"
}.standardOutput.asText.get().trim()
allprojects { repositories { maven { url = new File(new File(notifeePackage).parentFile, "android/libs") } } }
`;

const excluded = ['root', 'file', 'database', 'sharedpref']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

const RESOURCES = {
  'xml/no_backup.xml': `<data-extraction-rules><cloud-backup>${excluded}</cloud-backup><device-transfer>${excluded}</device-transfer></data-extraction-rules>`,
  // The status bar keeps only an icon's outline, so the launcher's would show as a blank square.
  'drawable/notification_icon.xml': `<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24"><path android:fillColor="#FFFFFF" android:pathData="M9,3h6v6h6v6h-6v6h-6v-6h-6v-6h6z" /></vector>`,
  // It is named only from JavaScript, which the resource shrinker cannot see.
  'raw/keep_notification_icon.xml': `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/notification_icon" />`,
};

/** The default of 6 MB is less than a heavy user's notes. @type {ConfigPlugin} */
const withLargerStorage = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((item) => item.type !== 'property' || item.key !== STORAGE_LIMIT);
    return { ...mod, modResults: [...others, { type: 'property', key: STORAGE_LIMIT, value: '200' }] };
  });

/** @type {ConfigPlugin} */
const withNotifeeRepository = (config) =>
  withProjectBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(NOTIFEE_REPOSITORY)) mod.modResults.contents += NOTIFEE_REPOSITORY;
    return mod;
  });

/** From Android 12, `allowBackup: false` no longer stops a transfer to another device. @type {ConfigPlugin} */
const withNoBackup = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] =
      '@xml/no_backup';
    return mod;
  });

/** @type {ConfigPlugin} */
const withResources = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const [name, xml] of Object.entries(RESOURCES)) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
        await mkdir(dirname(path), { recursive: true });
        await writeFile(path, `${xml}\n`);
      }
      return mod;
    },
  ]);

/** @type {ConfigPlugin} */
module.exports = (config) =>
  withPlugins(config, [withLargerStorage, withNotifeeRepository, withNoBackup, withResources]);
