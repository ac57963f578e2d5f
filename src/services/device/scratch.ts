import { uuid } from "expo";
import { Directory, File, Paths } from "expo-file-system";
import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { Connection } from "../database/connection";

import type { StoredFile } from "./storedFiles";

/** A throwaway copy of a database file. Work on it holds up no query of the shop. */
export interface Scratch {
  connection: Connection;
  file(): Promise<StoredFile>;
  bytes(): Promise<Uint8Array<ArrayBuffer>>;
  /** Replaces all that `shop` holds, in one transaction. */
  copyInto(shop: Connection): Promise<void>;
  discard(): Promise<void>;
}

const LAUNCH = uuid.v4();

const allLaunches = (): Directory => new Directory(Paths.cache, "scratch");

/** Removes what an earlier launch left behind. */
export async function prepareScratch(): Promise<void> {
  const folders = allLaunches().exists ? allLaunches().list() : [];
  for (const folder of folders) if (folder.name !== LAUNCH) folder.delete();
}

export async function openScratch(source: StoredFile): Promise<Scratch> {
  const folder = new Directory(allLaunches(), LAUNCH, uuid.v4());
  folder.create({ intermediates: true });
  try {
    const file = new File(folder, "scratch.db");
    await source.copy(file);
    const connection = await openDatabaseAsync(file.name, {}, folder.uri);
    return {
      connection,
      file: async () => file,
      bytes: () => file.bytes(),
      copyInto: (shop) =>
        backupDatabaseAsync({ sourceDatabase: connection, destDatabase: shop as SQLiteDatabase }),
      discard: () => connection.closeAsync().finally(() => folder.delete()),
    };
  } catch (error) {
    folder.delete();
    throw error;
  }
}
