import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

function introspect(variant) {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: "1" },
    stdio: ["ignore", "pipe", "ignore"],
  });
  const { android, ios } = JSON.parse(output.toString())._internal.modResults;
  const { manifest } = android.manifest;
  const asked = manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
  return {
    manifest,
    infoPlist: ios.infoPlist,
    permissions: asked.map(({ $ }) => $["android:name"]),
  };
}

const release = introspect("");

test("an Android release asks for no permissions and has cloud backup off", () => {
  expect(release.permissions).toEqual([]);
  expect(release.manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("a development build keeps the network, and nothing else", () => {
  expect(introspect("development").permissions).toEqual(["android.permission.INTERNET"]);
});

test("iOS has no usage descriptions", () => {
  expect(release.infoPlist.CFBundleDisplayName).toBe("Stock Manager");
  expect(Object.keys(release.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual(
    [],
  );
});

test("both platforms may ask whether a dialer or a mail app exists", () => {
  const intents = release.manifest.queries.flatMap((query) => query.intent);
  const schemes = intents.map((intent) => intent.data[0].$["android:scheme"]);
  expect(schemes).toEqual(expect.arrayContaining(["tel", "mailto"]));
  expect(release.infoPlist.LSApplicationQueriesSchemes).toEqual(
    expect.arrayContaining(["tel", "mailto"]),
  );
});

test("a right-to-left phone does not mirror the English screens", () => {
  expect(release.manifest.application[0].$["android:supportsRtl"]).toBe("false");
  expect(release.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});

test("Android does not restart the app for a new font size, display size or language", () => {
  const changes = release.manifest.application[0].activity[0].$["android:configChanges"];
  expect(changes.split("|")).toEqual(
    expect.arrayContaining([
      "fontScale",
      "density",
      "smallestScreenSize",
      "locale",
      "layoutDirection",
    ]),
  );
});

test("Android builds the mail composer from its patched source, not from the prebuilt library", () => {
  const command = ["expo-modules-autolinking", "resolve", "--platform", "android", "--json"];
  const { configuration, modules } = JSON.parse(execFileSync("npx", command).toString());
  const [project] = modules.find(
    ({ packageName }) => packageName === "expo-mail-composer",
  ).projects;
  expect(configuration?.buildFromSource).toContain(project.name);
  const builder = `${project.sourceDir}/src/main/java/expo/modules/mailcomposer/MailIntentBuilder.kt`;
  expect(readFileSync(builder, "utf8")).toContain('ACTION_SEND_MULTIPLE).setType("*/*")');
});
