import { tellsOfDamage } from "../database/faults";
import { repository } from "../repository";

import { requireSound, snapshotBetweenWrites, using, type Snapshot } from "./snapshot";

/** Gives the task a checked copy of the shop, and holds up no query unless there is damage. */
export function withSoundSnapshot<Result>(
  task: (snapshot: Snapshot) => Promise<Result>,
): Promise<Result> {
  const attempt = (): Promise<Result> =>
    using(snapshotBetweenWrites(repository), async (snapshot) => {
      await requireSound(snapshot);
      return task(snapshot);
    });
  return attempt().catch(async (error: unknown) => {
    if (!tellsOfDamage(error)) throw error;
    // Only the shop's own file can condemn it.
    await repository.examine();
    return attempt();
  });
}
