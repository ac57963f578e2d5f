import type { KeptCopy } from "@/src/types/backup";

import { openSource, type Candidate } from "./candidate";
import { changeAfterCopy } from "./safetyCopy";
import { using } from "./snapshot";

/** Replaces the whole shop, all or nothing. The shop as it was joins the kept copies. */
export async function restore(candidate: Candidate): Promise<void> {
  await changeAfterCopy("restore", ({ rewrite }, kept) =>
    kept.then(() => rewrite(candidate.copyInto)),
  );
}

export function restoreCopy(copy: KeptCopy): Promise<void> {
  return using(openSource({ copies: [copy] }), restore);
}
