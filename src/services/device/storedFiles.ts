// The shop's database as a plain file, and the private folder that holds its copies.
import type { DocumentPickerAsset } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { defaultDatabaseDirectory, deleteDatabaseAsync } from "expo-sqlite";

import { SHOP_FILE } from "./shopDatabase";

export type StoredFile = File;

const folder = (): Directory => new Directory(Paths.document, "copies");

export function fileOf(picked: DocumentPickerAsset): StoredFile {
  return new File(picked.uri);
}

export async function shopFile(): Promise<StoredFile> {
  return new File(`file://${defaultDatabaseDirectory}`, SHOP_FILE);
}

/** Its journal goes with it. */
export function deleteShopFile(): Promise<void> {
  return deleteDatabaseAsync(SHOP_FILE);
}

export async function readStart(file: StoredFile, length: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  // Some Android providers hand a file over as a pipe, which has no size and which no handle reads.
  const reading = handle.size ? handle.readBytes(length) : file.bytes();
  return (await reading.finally(() => handle.close())).slice(0, length);
}

export async function storedNames(): Promise<string[]> {
  const entries = folder().exists ? folder().list() : [];
  return entries.map(({ name }) => name);
}

export async function storedFile(name: string): Promise<StoredFile> {
  return new File(folder(), name);
}

/** The name never stands for half a file. */
export async function storeFile(name: string, content: StoredFile | string): Promise<void> {
  folder().create({ idempotent: true });
  const part = new File(folder(), `${name}.part`);
  try {
    if (typeof content === "string") await part.write(content);
    else await content.copy(part, { overwrite: true });
    await part.move(new File(folder(), name), { overwrite: true });
  } catch (error) {
    await removeFile(part.name);
    throw error;
  }
}

export async function removeFile(name: string): Promise<void> {
  const file = await storedFile(name);
  if (file.exists) file.delete();
}
