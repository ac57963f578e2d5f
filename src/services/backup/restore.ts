import type { Candidate } from "./candidate";
import { changeAfterCopy } from "./safetyCopy";
import { dropOldCopies } from "./shelf";

/** Replaces the whole shop, all or nothing. The shop as it was joins the kept copies. */
export async function restore(candidate: Candidate): Promise<void> {
  await changeAfterCopy("restore", ({ rewrite }, kept) =>
    kept.then(() => rewrite(candidate.copyInto)),
  );
  await dropOldCopies("restore");
}
