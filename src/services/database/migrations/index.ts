import type { Migration } from "../migrate";

import { createSchema } from "./001-createSchema";
import { runAShop } from "./002-runAShop";

/** The schema version is how many of these have run. Add to the end; never edit a released one. */
export const migrations: Migration[] = [createSchema, runAShop];
