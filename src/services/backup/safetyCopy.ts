import type { CopyReason, KeptCopy } from "@/src/types/backup";
import { Refusal } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";
import { logFailure } from "@/src/utils/logger";

import type { Task, Turn } from "../database/database";
import { tellsOfDamage } from "../database/faults";
import { repository } from "../repository";

import { dropCopy, dropOldCopies } from "./shelf";
import { keepInTurn } from "./snapshot";

interface Guarded<Result> {
  result: Result;
  /** The shop just before the change. */
  copy: KeptCopy;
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
