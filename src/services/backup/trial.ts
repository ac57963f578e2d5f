import type { Task } from "../database/database";
import { repository } from "../repository";

import { openSource, type Candidate } from "./candidate";
import { restore } from "./restore";
import { changeAfterCopy, writeOnceKept } from "./safetyCopy";
import { dropCopy, dropOldCopies } from "./shelf";
import { using } from "./snapshot";

/** An import that can still be taken back. Until it ends, its copy pushes out no older one. */
export interface Trial {
  undo(): Promise<void>;
  end(): Promise<void>;
}

/** Only what was written after the import is worth another safety copy. */
async function goBack(before: Candidate, writesWithImport: number): Promise<void> {
  const isBack = await repository.inOneTurn(async ({ writesBegun, rewrite }) => {
    if (writesBegun !== writesWithImport) return false;
    await rewrite(before.copyInto);
    return true;
  });
  if (!isBack) await restore(before);
}

export async function importOnTrial(task: Task<unknown>): Promise<Trial> {
  const { copy, result: writesWithImport } = await changeAfterCopy("import", async (turn, kept) => {
    await writeOnceKept(task)(turn, kept);
    return turn.writesBegun + 1;
  });
  return {
    async undo() {
      await using(openSource({ copies: [copy] }), (before) => goBack(before, writesWithImport));
      await dropCopy(copy);
    },
    end: () => dropOldCopies("import"),
  };
}
