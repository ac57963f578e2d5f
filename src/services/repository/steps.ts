import type { Sql } from "../database/connection";
import type { Database } from "../database/database";

type Steps = Record<string, (sql: Sql, ...input: never[]) => Promise<unknown>>;

/** The same steps without their first parameter. */
type Calls<Group extends Steps> = {
  [Name in keyof Group]: Group[Name] extends (sql: Sql, ...input: infer Input) => infer Result
    ? (...input: Input) => Result
    : never;
};

/** The steps of one entity that the rest of the app may ask for. */
interface EntitySteps {
  reads: Steps;
  writes: Steps;
}

export type EntityCalls<Entity extends EntitySteps> = Calls<Entity["reads"]> &
  Calls<Entity["writes"]>;

/** Gives each step its turn on the queue, and each write a transaction. */
export function callsOf<Entity extends EntitySteps>(
  database: Database,
  { reads, writes }: Entity,
): EntityCalls<Entity> {
  const through = (turn: Database["read"], steps: Steps): [string, unknown][] =>
    Object.entries(steps).map(([name, step]) => [
      name,
      (...input: never[]) => turn((sql) => step(sql, ...input)),
    ]);
  const calls = [...through(database.read, reads), ...through(database.write, writes)];
  return Object.fromEntries(calls) as EntityCalls<Entity>;
}
