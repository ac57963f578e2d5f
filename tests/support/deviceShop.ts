// The app's own repository and backups over the stand-in disk, for tests that need no screen.
import { selectAll } from "@/scripts/memoryConnection";
import { repository } from "@/src/services/repository";

import { device, resetDevice } from "./device";
import { installShop, resetDisk } from "./disk";
import { everyRow } from "./shop";

jest.mock("expo", () => ({ uuid: { v4: jest.requireActual("node:crypto").randomUUID } }));
jest.mock("expo-sqlite", () => jest.requireActual("./disk").sqlite);
jest.mock("expo-file-system", () => jest.requireActual("./disk").fileSystem);
jest.mock("expo-document-picker", () => jest.requireActual("./disk").documentPicker);
jest.mock("react-native", () => ({ Platform: { OS: "android" } }));

export { repository };

/** A phone with nothing on it but this shop's file. */
export async function newPhone(bytes = undefined) {
  await repository.close();
  device.database?.close();
  resetDevice();
  await resetDisk();
  if (bytes) await installShop(bytes);
}

export const select = (source) => selectAll(device.database, source);
export const storedRows = () => everyRow({ select });

beforeEach(() => newPhone());
