const { withAndroidManifest, withInfoPlist } = require("expo/config-plugins");

const viewIntent = (scheme) => ({
  action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
  data: [{ $: { "android:scheme": scheme } }],
});

/** Declares URL schemes. Without that, `canOpenURL` says no on Android and rejects on iOS. */
module.exports = function withLinkSchemes(config, schemes) {
  const withPlist = withInfoPlist(config, (mod) => {
    const declared = mod.modResults.LSApplicationQueriesSchemes ?? [];
    mod.modResults.LSApplicationQueriesSchemes = [...new Set([...declared, ...schemes])];
    return mod;
  });
  return withAndroidManifest(withPlist, (mod) => {
    const { manifest } = mod.modResults;
    const declared = JSON.stringify(manifest.queries);
    const intent = schemes.filter((scheme) => !declared.includes(`"${scheme}"`)).map(viewIntent);
    if (intent.length > 0) manifest.queries.push({ intent });
    return mod;
  });
};
