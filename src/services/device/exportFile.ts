import { uuid } from "expo";
import { Directory, File, Paths } from "expo-file-system";
import { composeAsync, isAvailableAsync as isMailAvailable } from "expo-mail-composer";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { ExportFile, ExportOutcome } from "@/src/types/export";
import { logFailure } from "@/src/utils/logger";

import { FILE_TYPES } from "./fileTypes";
import { writeWhole } from "./writeWhole";

const EXPORTS_FOLDER = "exports";

async function writeToCache({ name, bytes }: ExportFile): Promise<string> {
  // A folder of its own, since two exports in one minute have the same name.
  const folder = new Directory(Paths.cache, EXPORTS_FOLDER, uuid.v4());
  folder.create({ intermediates: true });
  try {
    const file = new File(folder, name);
    file.create();
    await writeWhole(file, bytes);
    return file.uri;
  } catch (error) {
    folder.delete();
    throw error;
  }
}

/** Null if there is no mail account, or if the composer would not open. */
async function composeMail(subject: string, uri: string): Promise<ExportOutcome | null> {
  try {
    if (!(await isMailAvailable())) return null;
    const { status } = await composeAsync({ subject, attachments: [uri] });
    // Android answers "sent" whatever happened.
    return Platform.OS === "ios" && status !== "undetermined" ? status : "mailOpened";
  } catch (error) {
    logFailure("handOff", error);
    return null;
  }
}

export async function deliverExport(file: ExportFile, byEmail: boolean): Promise<ExportOutcome> {
  const uri = await writeToCache(file);
  const mailed = byEmail && (await composeMail(file.subject, uri));
  if (mailed) return mailed;
  await shareAsync(uri, { ...FILE_TYPES[file.format], dialogTitle: file.subject });
  return "shared";
}

/** For the next launch: the receiving app may read a file well after it was handed over. */
export async function clearOldExports(): Promise<void> {
  const folder = new Directory(Paths.cache, EXPORTS_FOLDER);
  if (folder.exists) folder.delete();
}
