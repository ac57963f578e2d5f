import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";

import { FILE_TYPES } from "./fileTypes";
import type { StoredFile } from "./storedFiles";
import { writeWhole } from "./writeWhole";

/** Only Android lets an app keep its access to a folder after a restart. */
export const canKeepFolder = Platform.OS === "android";

/** Resolves to null if the owner cancels. */
export async function pickFolder(): Promise<{ uri: string; name: string } | null> {
  try {
    const { uri } = await Directory.pickDirectoryAsync();
    // The address ends in the folder's path, as in "primary%3ADocuments%2FShop/".
    return { uri, name: decodeURIComponent(uri).split(/[:/]/).findLast(Boolean) ?? uri };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_PICKER_CANCELLED") return null;
    throw error;
  }
}

/** Resolves to the new file's address. */
export async function putInFolder(uri: string, name: string, source: StoredFile): Promise<string> {
  const file = new Directory(uri).createFile(name, FILE_TYPES.database.mimeType);
  try {
    await writeWhole(file, await source.bytes());
    return file.uri;
  } catch (error) {
    file.delete();
    throw error;
  }
}

export async function removeFromFolder(fileUri: string): Promise<void> {
  const file = new File(fileUri);
  if (file.exists) file.delete();
}
