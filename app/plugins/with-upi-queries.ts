import { anyUpiAppPrefix, upiApps } from '@home-saree/domain/rules/upi-apps';
import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const schemes = [anyUpiAppPrefix, ...upiApps.map((app) => app.prefix)].map((prefix) =>
  prefix.replace(/:.*/, ''),
);

/** Prebuild may run over its own earlier output. */
const withoutRepeats = <T>(items: T[]) => [
  ...new Map(items.map((item) => [JSON.stringify(item), item])).values(),
];

/** Both systems hide other apps from `canOpenURL` unless the build declares that it looks for them. */
export const withUpiQueries: ConfigPlugin = (config) => {
  const withAndroid = withAndroidManifest(config, (android) => {
    const { manifest } = android.modResults;
    const [queries = {}, ...others] = manifest.queries;
    const packages = upiApps.map((app) => ({ $: { 'android:name': app.androidPackage } }));
    const intents = schemes.map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    queries.package = withoutRepeats([...(queries.package ?? []), ...packages]);
    queries.intent = withoutRepeats([...(queries.intent ?? []), ...intents]);
    manifest.queries = [queries, ...others];
    return android;
  });
  return withInfoPlist(withAndroid, (ios) => {
    const plist = ios.modResults;
    plist.LSApplicationQueriesSchemes = withoutRepeats([
      ...(plist.LSApplicationQueriesSchemes ?? []),
      ...schemes,
    ]);
    return ios;
  });
};
