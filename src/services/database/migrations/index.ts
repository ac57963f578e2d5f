import type { Connection } from "../connection";

import { createSchema } from "./001-createSchema";

/** The schema version is how many of these have run. Add to the end; never edit a released one. */
export const migrations: ((connection: Connection) => Promise<void>)[] = [createSchema];
