// What may come back from a file. All of it is judged on a scratch copy, so nothing can change.
import type { KeptCopy, ShopSummary } from "@/src/types/backup";
import { Refusal } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";
import { inBackground, logFailure } from "@/src/utils/logger";

import { readPragma, type Connection } from "../database/connection";
import { tellsOfDamage } from "../database/faults";
import { hasLooseRows } from "../database/findsRow";
import { isSound } from "../database/health";
import { migrations } from "../database/migrations";
import { APPLICATION_ID } from "../database/migrations/002-runAShop/backups";
import { prepareFile } from "../database/prepare";
import { compareSchema } from "../database/schema";
import { openScratch, type Scratch } from "../device/scratch";
import { readStart, type StoredFile } from "../device/storedFiles";
import { readLastEditTime, readSummary, takeStamp } from "../repository/backups";

import { flawInHeader, HEADER_BYTES, type Flaw } from "./fileHeader";
import { fileOfCopy } from "./shelf";

/** A sound shop of this version, ready to be restored. Discard it afterwards. */
export interface Candidate extends Scratch {
  /** Where a file does not say, the time of its last edit. */
  madeAt: string | null;
  summary: ShopSummary;
}

/** A picked file, or kept copies, of which the first that is still good is taken. */
export type RestoreSource = { file: StoredFile; size: number } | { copies: KeptCopy[] };

const refusal = (flaw: Flaw): Refusal => new Refusal("badFile", t(`backup.refusal.${flaw}`));

function refuseAs(flaw: Flaw): (error: unknown) => never {
  return (error) => {
    if (error instanceof Refusal) throw error;
    logFailure("file", error);
    throw refusal(tellsOfDamage(error) ? "damaged" : flaw);
  };
}

async function flawInDatabase(connection: Connection): Promise<Flaw | null> {
  if ((await readPragma<number>(connection, "user_version")) > migrations.length) {
    const isOurs = (await readPragma(connection, "application_id")) === APPLICATION_ID;
    return isOurs ? "newer" : "foreign";
  }
  const { isRelated, hasOurs, hasOthers } = await compareSchema(connection);
  if (!isRelated) return "foreign";
  return hasOthers || !hasOurs ? "altered" : null;
}

async function judge(scratch: Scratch): Promise<Candidate> {
  const { connection } = scratch;
  const flaw = await flawInDatabase(connection);
  if (flaw) throw refusal(flaw);
  if (!(await isSound(connection)) || (await hasLooseRows(connection))) throw refusal("damaged");
  await prepareFile(connection);
  const madeAt = (await takeStamp(connection)) ?? (await readLastEditTime(connection));
  return { ...scratch, madeAt, summary: await readSummary(connection) };
}

async function openBackup(file: StoredFile, size: number): Promise<Candidate> {
  const header = await readStart(file, HEADER_BYTES).catch(refuseAs("unreadable"));
  const flaw = flawInHeader(header, size);
  if (flaw) throw refusal(flaw);
  const scratch = await openScratch(file).catch(refuseAs("noRoom"));
  return judge(scratch).catch((error: unknown) => {
    inBackground("file", scratch.discard());
    return refuseAs("noRoom")(error);
  });
}

async function openCopy(copy: KeptCopy): Promise<Candidate> {
  const file = await fileOfCopy(copy).catch(refuseAs("unreadable"));
  return { ...(await openBackup(file, file.size)), madeAt: copy.madeAt };
}

/** Rejects with a Refusal that names what is wrong with the file. */
export function openSource(source: RestoreSource): Promise<Candidate> {
  if ("file" in source) return openBackup(source.file, source.size);
  const [first, ...copies] = source.copies;
  const opening = openCopy(first as KeptCopy);
  return copies.length > 0 ? opening.catch(() => openSource({ copies })) : opening;
}
