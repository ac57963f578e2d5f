// expo-sqlite has one worker for all databases, so a check there would hold up every tap.
// Scratch copies live in a worker of their own.
import { backupDatabaseAsync, deserializeDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
// @ts-expect-error -- Metro turns the file into its address.
import engineUrl from "sql.js/dist/sql-wasm-browser.wasm";

import type { Connection, SqlValue } from "../database/connection";

import type { Scratch } from "./scratch";
import type { ScratchAnswer, ScratchCalls } from "./scratchWorker.web";
import type { StoredFile } from "./storedFiles";

let worker: Worker | undefined;
let engine: Blob | undefined;
let opened = 0;

function startWorker(): Worker {
  worker ??= new Worker(new URL("./scratchWorker.web", window.location.href));
  // It could not be loaded, so the next use tries again.
  worker.onerror = () => (worker = undefined);
  return worker;
}

/** Loads the worker and its engine now, since they could not be loaded offline. */
export async function prepareScratch(): Promise<void> {
  startWorker();
  engine ??= await (await fetch(engineUrl)).blob();
}

function ask<Result>(call: keyof ScratchCalls, ...input: unknown[]): Promise<Result> {
  const asked = startWorker();
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<ScratchAnswer>) => {
      port1.close();
      asked.removeEventListener("error", reject);
      if ("error" in data) reject(data.error);
      else resolve(data.result as Result);
    };
    asked.addEventListener("error", reject);
    asked.postMessage({ call, input }, [port2]);
  });
}

export async function openScratch(source: Blob): Promise<Scratch> {
  const id = opened++;
  await prepareScratch();
  await ask("open", id, source, engine);
  const file = (): Promise<StoredFile> => ask("file", id);
  const bytes = (): Promise<Uint8Array<ArrayBuffer>> => ask("bytes", id);
  const connection: Connection = {
    execAsync: (sql) => ask("exec", id, sql),
    runAsync: (sql, params) => ask("select", id, sql, params, Infinity),
    getAllAsync: (sql, params) => ask("select", id, sql, params, Infinity),
    getFirstAsync: async <Row>(sql: string, params: SqlValue[]) =>
      (await ask<Row[]>("select", id, sql, params, 1))[0] ?? null,
    closeAsync: () => ask("close", id),
  };
  async function copyInto(shop: Connection): Promise<void> {
    const sourceDatabase = await deserializeDatabaseAsync(await bytes());
    try {
      await backupDatabaseAsync({ sourceDatabase, destDatabase: shop as SQLiteDatabase });
    } finally {
      await sourceDatabase.closeAsync();
    }
  }
  return { connection, file, bytes, copyInto, discard: connection.closeAsync };
}
