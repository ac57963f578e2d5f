import { Mutex } from "async-mutex";

import { Refusal, StorageError } from "@/src/utils/errors";
import { logFailure } from "@/src/utils/logger";

import { inTransaction, sqlOn, type Connection, type Sql } from "./connection";
import { isDamaged, toStorageError } from "./faults";
import { prepareConnection } from "./prepare";

type Task<Result> = (sql: Sql) => Promise<Result>;

export interface Database {
  /** No write runs between the statements of one read. */
  read<Result>(task: Task<Result>): Promise<Result>;
  /** All of the task's statements are stored, or none. */
  write<Result>(task: Task<Result>): Promise<Result>;
  /** The listener hears of each commit before its write resolves. */
  onCommit(listener: () => void): void;
  close(): Promise<void>;
}

/**
 * One connection behind one first-in, first-out queue. expo-sqlite's transaction helpers are not
 * used: one has no lock, and the other opens a second connection with foreign keys off.
 * The first task opens the file; if that fails, the next task tries again.
 */
export function createDatabase(connect: () => Promise<Connection>, newId: () => string): Database {
  const queue = new Mutex();
  const commitListeners: (() => void)[] = [];
  let current: Connection | null = null;
  let damaged = false;

  async function open(): Promise<Connection> {
    let connection: Connection | undefined;
    try {
      connection = await connect();
      await prepareConnection(connection);
      return connection;
    } catch (error) {
      logFailure("storage", error);
      await connection?.closeAsync().catch(() => undefined);
      throw toStorageError(error);
    }
  }

  function enqueue<Result>(task: (connection: Connection) => Promise<Result>): Promise<Result> {
    return queue.runExclusive(async () => {
      current ??= await open();
      try {
        return await task(current);
      } catch (error) {
        if (error instanceof Refusal) throw error;
        logFailure("storage", error);
        damaged ||= await isDamaged(current);
        throw new StorageError(damaged ? "damaged" : "failed", error);
      }
    });
  }

  return {
    read: (task) => enqueue((connection) => task(sqlOn(connection, newId))),
    write: (task) =>
      enqueue(async (connection) => {
        // Writing could spread the damage. Reading stays possible, so that stock can be exported.
        if (damaged) throw new StorageError("damaged");
        const result = await inTransaction(connection, () => task(sqlOn(connection, newId)));
        for (const listener of commitListeners) listener();
        return result;
      }),
    onCommit: (listener) => commitListeners.push(listener),
    close: () =>
      queue.runExclusive(async () => {
        await current?.closeAsync();
        current = null;
        damaged = false;
      }),
  };
}
