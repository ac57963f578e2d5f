import { Refusal, StorageError } from "@/src/utils/errors";
import { logFailure } from "@/src/utils/logger";

import { inTransaction, type Connection, type ShopConnection, type Sql } from "./connection";
import { tellsOfDamage, toStorageError } from "./faults";
import { keptStatements } from "./keptStatements";
import { prepareFile, readFileFacts, type FileFacts } from "./prepare";
import { createQueue, type Queue } from "./queue";

export type Task<Result> = (sql: Sql) => Promise<Result>;

/** "file" is a change of the whole file: it was replaced, mended, or found damaged. */
type CommitListener = (change: "write" | "file") => void;

/** What can be done with the whole file during one turn on the queue. */
export interface Turn {
  connection: Connection;
  /** Differs between two turns if the file may have been written to between them. */
  writesBegun: number;
  write<Result>(task: Task<Result>): Promise<Result>;
  /** For a change of the whole file. `fill` must be all or nothing. */
  rewrite(fill: (connection: Connection) => Promise<void>): Promise<void>;
}

/** Looks after a file that outlasts the app. Both calls reject as "damaged" if it is unfit for use. */
export interface Keeper {
  /** Before anything is read from the file or written to it. */
  admit(connection: Connection, facts: FileFacts): Promise<void>;
  /** After a task has met what looks like damage. */
  examine(connection: Connection): Promise<"sound" | "mended">;
}

export interface Database extends Pick<Queue, "isHeldUp"> {
  /** No write runs between the statements of one read. */
  read<Result>(task: Task<Result>): Promise<Result>;
  /** All of the task's statements are stored, or none. */
  write<Result>(task: Task<Result>): Promise<Result>;
  /** Nothing else runs until the task has ended. */
  inOneTurn<Result>(task: (turn: Turn) => Promise<Result>): Promise<Result>;
  /** Has the keeper check the whole file, even one known to be damaged. Everything else waits. */
  examine(): Promise<void>;
  /** For a damaged file: `swap` runs while it is closed, and puts another in its place. */
  swapFile(swap: () => Promise<void>): Promise<void>;
  /** The listener hears of each commit before its write resolves. Returns the way to stop. */
  onCommit(listener: CommitListener): () => void;
  close(): Promise<void>;
}

/**
 * One connection behind one first-in, first-out queue. expo-sqlite's transaction helpers are not
 * used: one has no lock, and the other opens a second connection with foreign keys off.
 * The first task opens the file; if that fails, the next task tries again. Once the file is known
 * to be damaged every task is refused, since even a read could give a wrong figure.
 */
export function createDatabase(
  connect: () => Promise<ShopConnection>,
  newId: () => string,
  keeper?: Keeper,
): Database {
  const queue = createQueue();
  const listeners = new Set<CommitListener>();
  let current: Connection | null = null;
  let sql: Sql;
  let isDamaged = false;
  let writesBegun = 0;

  const announce: CommitListener = (change) => listeners.forEach((listener) => listener(change));

  async function open(): Promise<Connection> {
    const connection = await connect();
    try {
      const facts = await readFileFacts(connection);
      await keeper?.admit(connection, facts);
      await prepareFile(connection);
      sql = { ...keptStatements(connection), newId };
      return connection;
    } catch (error) {
      await connection.closeAsync().catch(() => undefined);
      throw error;
    }
  }

  async function close(): Promise<void> {
    await current?.closeAsync();
    current = null;
  }

  async function commit<Result>(
    change: "write" | "file",
    work: () => Promise<Result>,
  ): Promise<Result> {
    writesBegun++;
    const result = await work();
    announce(change);
    return result;
  }

  const turnOn = (connection: Connection): Turn => ({
    connection,
    writesBegun,
    write: (task) => commit("write", () => inTransaction(connection, () => task(sql))),
    rewrite: (fill) => commit("file", () => fill(connection)),
  });

  async function examine(connection: Connection): Promise<boolean> {
    writesBegun++;
    const isMended = (await keeper?.examine(connection)) === "mended";
    if (isMended) announce("file");
    return isMended;
  }

  async function onOpenFile<Result>(
    task: (connection: Connection) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await task((current ??= await open()));
    } catch (error) {
      if (error instanceof Refusal) throw error;
      logFailure("storage", error);
      if (tellsOfDamage(error) && !isDamaged) {
        isDamaged = true;
        // What is on screen may have come from the damaged part.
        if (current) announce("file");
      }
      throw toStorageError(error);
    }
  }

  function inOneTurn<Result>(task: (turn: Turn) => Promise<Result>): Promise<Result> {
    async function attempt(connection: Connection): Promise<Result> {
      try {
        return await task(turnOn(connection));
      } catch (error) {
        if (!tellsOfDamage(error)) throw error;
        if (!(await examine(connection))) throw new StorageError("failed", error);
        return task(turnOn(connection));
      }
    }
    return queue.runExclusive(() =>
      isDamaged ? Promise.reject(new StorageError("damaged")) : onOpenFile(attempt),
    );
  }

  function clearDamage(): void {
    if (!isDamaged) return;
    isDamaged = false;
    announce("file");
  }

  return {
    read: (task) => inOneTurn(() => task(sql)),
    write: (task) => inOneTurn(({ write }) => write(task)),
    inOneTurn,
    isHeldUp: queue.isHeldUp,
    examine: () => queue.runExclusive(() => onOpenFile(examine).then(clearDamage)),
    swapFile: (swap) => queue.runExclusive(() => close().then(swap).then(clearDamage)),
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () =>
      queue.runExclusive(() => {
        isDamaged = false;
        return close();
      }),
  };
}
