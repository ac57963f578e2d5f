const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** Android restarts an app, and so drops an open form, on any system change that is not listed. */
module.exports = function withoutRestart(config, changes) {
  return withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const listed = activity["android:configChanges"].split("|");
    activity["android:configChanges"] = [...new Set([...listed, ...changes])].join("|");
    return mod;
  });
};
