import "@testing-library/react-native/dont-cleanup-after-each";
import "expo-router/testing-library";
import { randomUUID } from "node:crypto";

import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

import { device, resetDevice } from "./device";
import { resetDisk } from "./disk";

jest.mock("expo-sqlite", () => jest.requireActual("./disk").sqlite);
jest.mock("expo-file-system", () => jest.requireActual("./disk").fileSystem);
jest.mock("expo-document-picker", () => jest.requireActual("./disk").documentPicker);
jest.mock("expo-mail-composer", () => jest.requireActual("./device").mail);
jest.mock("expo-sharing", () => jest.requireActual("./device").sharing);
jest.mock("expo-localization", () => jest.requireActual("./device").localization);
jest.mock("react-native/Libraries/Share/Share", () => ({
  default: jest.requireActual("./device").textSharing,
}));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// The router's test library has put its own stand-in in place, which this one extends.
Object.assign(jest.requireMock("expo-linking"), jest.requireActual("./device").linking);
globalThis.expo.uuidv4 = randomUUID;

let consoleErrors;

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation((line) => device.log.push(line));
  // NativeWind leaves classes out under Jest unless it is set up by hand.
  setupAllComponents();
  registerCSS(process.env.NATIVE_CSS, { inlineRem: 16 });
  resetDevice();
  await resetDisk();
  consoleErrors = jest.spyOn(console, "error").mockClear();
});

afterEach(() => {
  expect(consoleErrors).not.toHaveBeenCalled();
});
