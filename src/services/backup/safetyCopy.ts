import type { CopyReason, KeptCopy } from "@/src/types/backup";
import { Refusal } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";
import { logFailure } from "@/src/utils/logger";

import type { Task, Turn } from "../database/database";
import { tellsOfDamage } from "../database/faults";
import { repository } from "../repository";

import { dropCopy, dropOldCopies } from "./shelf";
import { keep, requireSound, snapshotInTurn, using, type Snapshot } from "./snapshot";

type Change<Result> = (turn: Turn, kept: Promise<unknown>) => Promise<Result>;

interface Guarded<Result> {
  result: Result;
  /** The shop just before the change. */
  copy: KeptCopy;
}

/** Rejects as "damaged" if the copy fails its check. */
function keepIfSound(taking: Promise<Snapshot>, reason: CopyReason): Promise<KeptCopy> {
  return using(taking, async (snapshot) => {
    await requireSound(snapshot);
    return keep(snapshot, reason);
  });
}

function refuseWithoutCopy(error: unknown): never {
  if (tellsOfDamage(error)) throw error;
  logFailure("file", error);
  throw new Refusal("noRoom", t("backup.refusal.noSafetyCopy"));
}

/**
 * Nothing runs between the copy and the change. The change may get ready while the copy is being
 * checked, and must wait for `kept` before it commits. One that fails leaves no copy.
 */
export function changeAfterCopy<Result>(
  reason: CopyReason,
  change: Change<Result>,
): Promise<Guarded<Result>> {
  return repository.inOneTurn(async (turn) => {
    const taking = snapshotInTurn(turn.connection);
    await taking.catch(refuseWithoutCopy);
    const kept = keepIfSound(taking, reason).catch(refuseWithoutCopy);
    const copyIfKept = kept.catch(() => null);
    try {
      return { result: await change(turn, kept), copy: await kept };
    } catch (error) {
      await copyIfKept.then((copy) => copy && dropCopy(copy));
      throw error;
    }
  });
}

export function writeOnceKept<Result>(task: Task<Result>): Change<Result> {
  return ({ write }, kept) => write((sql) => task(sql).finally(() => kept));
}

export async function writeAfterCopy(reason: CopyReason, task: Task<unknown>): Promise<void> {
  await changeAfterCopy(reason, writeOnceKept(task));
  await dropOldCopies(reason);
}
