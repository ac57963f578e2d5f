// The browser's private file system. It reads and writes a Blob off the page's thread.
import type { DocumentPickerAsset } from "expo-document-picker";
import { deleteDatabaseAsync } from "expo-sqlite";

import { bytesOf } from "@/src/utils/bytes";

import { SHOP_FILE } from "./shopDatabase";

// expo-sqlite keeps a pool of files, each with a header that starts with the path it stands for.
const POOL = "expo-sqlite";
const POOL_HEADER_BYTES = 4096;
const COPIES = "copies";

async function folder(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

export function fileOf(picked: DocumentPickerAsset): File {
  return picked.file as File;
}

/** Read past SQLite, which would hold up every query meanwhile and cannot read a broken header. */
export async function shopFile(): Promise<File> {
  for await (const handle of (await folder(POOL)).values()) {
    const file = await (handle as FileSystemFileHandle).getFile();
    const header = await file.slice(0, POOL_HEADER_BYTES).text();
    if (header.startsWith(`/${SHOP_FILE}\0`)) {
      const { lastModified } = file;
      return new File([file.slice(POOL_HEADER_BYTES)], SHOP_FILE, { lastModified });
    }
  }
  throw new Error("The database is not in the pool");
}

export async function deleteShopFile(): Promise<void> {
  await deleteDatabaseAsync(SHOP_FILE);
  await deleteDatabaseAsync(`${SHOP_FILE}-journal`);
}

export function readStart(file: Blob, length: number): Promise<Uint8Array> {
  return bytesOf(file.slice(0, length));
}

export async function storedNames(): Promise<string[]> {
  // With a full disk, even an empty folder cannot be made.
  const folders = await Array.fromAsync((await navigator.storage.getDirectory()).keys());
  return folders.includes(COPIES) ? Array.fromAsync((await folder(COPIES)).keys()) : [];
}

export async function storedFile(name: string): Promise<File> {
  return (await (await folder(COPIES)).getFileHandle(name)).getFile();
}

export async function storeFile(name: string, content: Blob | string): Promise<void> {
  const handle = await (await folder(COPIES)).getFileHandle(name, { create: true });
  // The file changes only when the writer closes.
  const writer = await handle.createWritable();
  await writer.write(content);
  await writer.close();
}

export async function removeFile(name: string): Promise<void> {
  if ((await storedNames()).includes(name)) await (await folder(COPIES)).removeEntry(name);
}
