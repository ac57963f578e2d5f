import type { CopyReason, KeptCopy } from "@/src/types/backup";
import { Refusal } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";
import { logFailure } from "@/src/utils/logger";

import type { Connection } from "../database/connection";
import type { Task, Turn } from "../database/database";
import { tellsOfDamage } from "../database/faults";
import { repository } from "../repository";

import { dropCopy, dropOldCopies } from "./shelf";
import { keep, requireSound, snapshotInTurn, using } from "./snapshot";

interface Guarded<Result> {
  result: Result;
  /** The shop just before the change. */
  copy: KeptCopy;
}

/** Rejects as "damaged" if the copy fails its check. */
function keepInTurn(connection: Connection, reason: CopyReason): Promise<KeptCopy> {
  return using(snapshotInTurn(connection), async (snapshot) => {
    await requireSound(snapshot);
    return keep(snapshot, reason);
  });
}

function refuseWithoutCopy(error: unknown): never {
  if (tellsOfDamage(error)) throw error;
  logFailure("file", error);
  throw new Refusal("noRoom", t("backup.refusal.noSafetyCopy"));
}

/** Nothing runs between the copy and the change. One that fails pushes out no older copy. */
export function changeAfterCopy<Result>(
  reason: CopyReason,
  change: (turn: Turn) => Promise<Result>,
): Promise<Guarded<Result>> {
  return repository.inOneTurn(async (turn) => {
    const copy = await keepInTurn(turn.connection, reason).catch(refuseWithoutCopy);
    try {
      return { result: await change(turn), copy };
    } catch (error) {
      await dropCopy(copy);
      throw error;
    } finally {
      await dropOldCopies().catch((error: unknown) => logFailure("file", error));
    }
  });
}

export function writeAfterCopy<Result>(
  reason: "import" | "repricing",
  task: Task<Result>,
): Promise<Guarded<Result>> {
  return changeAfterCopy(reason, ({ write }) => write(task));
}
