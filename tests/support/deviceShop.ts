// The app's own repository and backups over the stand-in disk, for tests that need no screen.
import { selectAll } from "@/scripts/memoryConnection";
import { openSource } from "@/src/services/backup/candidate";
import { restore } from "@/src/services/backup/restore";
import { saveBackup } from "@/src/services/backup/save";
import { using } from "@/src/services/backup/snapshot";
import { pickFile } from "@/src/services/device/pickFile";
import { repository } from "@/src/services/repository";

import { device, resetDevice } from "./device";
import { installShop, offerFile, resetDisk } from "./disk";
import { everyRow } from "./shop";

jest.mock("expo", () => ({ uuid: { v4: jest.requireActual("node:crypto").randomUUID } }));
jest.mock("expo-sqlite", () => jest.requireActual("./disk").sqlite);
jest.mock("expo-file-system", () => jest.requireActual("./disk").fileSystem);
jest.mock("expo-document-picker", () => jest.requireActual("./disk").documentPicker);
jest.mock("expo-mail-composer", () => jest.requireActual("./device").mail);
jest.mock("expo-sharing", () => jest.requireActual("./device").sharing);
jest.mock("react-native", () => ({ Platform: { OS: "android" } }));

// From here, since they must be loaded after the stand-ins are in place.
export { backups } from "@/src/services/backup";
export { lookAfterShop } from "@/src/services/backup/care";
export { chooseFolder } from "@/src/services/backup/folder";
export { readRecord, updateRecord } from "@/src/services/backup/records";
export { readWhatIsLeft, recoverFrom, startEmpty } from "@/src/services/backup/recovery";
export { listCopies } from "@/src/services/backup/shelf";
export { isReminderDue } from "@/src/services/backup/status";
export { openSource, repository };

/** A phone with nothing on it but this shop's file and these others. */
export async function newPhone(bytes = undefined, files = new Map()) {
  await repository.close();
  device.database?.close();
  resetDevice();
  await resetDisk();
  if (bytes) await installShop(bytes);
  device.files = files;
}

export const select = (source) => selectAll(device.database, source);
export const storedRows = () => everyRow({ select });

export async function savedBackup() {
  await saveBackup();
  return device.files.get(device.handedOver.at(-1).path);
}

export async function openFile(content, size = undefined) {
  offerFile("picked.db", content, { size });
  return openSource(await pickFile());
}

export const restoreFile = (content) => using(openFile(content), restore);
export const restoreCopy = (copy) => using(openSource({ copies: [copy] }), restore);

beforeEach(() => newPhone());
