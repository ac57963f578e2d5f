// Folding changes lengths (ß is "ss", an accent is nothing), so a position in `search_text` is not
// one in `body`. Anchors map every STEP-th position back, and SQL cuts an excerpt between them.
import { countCharacters } from "@/src/utils/characters";
import { fold, foldCluster, splitClusters } from "@/src/utils/fold";

import type { Clause } from "./records";
import type { Columns } from "./rows";

// Part of the stored format.
const STEP = 32;
const STEPS_AFTER_MATCH = 5;
const PAST_THE_END = 1_000_000;

/** The body comes first in `search_text`, so a word that is in it is found there. */
export function searchColumns(title: string, body: string): Columns {
  const anchors: number[] = [];
  let [folded, foldedLength, bodyLength] = ["", 0, 0];
  for (const cluster of splitClusters(body)) {
    const piece = foldCluster(cluster);
    folded += piece;
    foldedLength += piece.length > 1 ? countCharacters(piece) : piece.length;
    while (anchors.length * STEP < foldedLength) anchors.push(bodyLength);
    bodyLength += cluster.length > 1 ? countCharacters(cluster) : 1;
  }
  return { search_text: `${folded}\n${fold(title)}`, anchors: JSON.stringify(anchors) };
}

/**
 * Selects `excerpt`: the body around the earliest match, after a 1 if it starts inside the body
 * and a 0 if not. Where only the title matches, it holds no match.
 */
export function excerptColumn(words: string[]): Clause {
  const longest = Math.max(...words.map((word) => word.length));
  const stepsAfter = Math.ceil(longest / STEP) + STEPS_AFTER_MATCH;
  const positions = words.map(() => "instr(search_text, ?)");
  return [
    `(SELECT (start > 0) || substr(body, start + 1, finish - start) FROM (
        SELECT coalesce(anchors ->> max(step - 1, 0), ${PAST_THE_END}) AS start,
          coalesce(anchors ->> (step + ${stepsAfter}), ${PAST_THE_END}) AS finish
        FROM (SELECT (min(${positions}, ${PAST_THE_END}) - 1) / ${STEP} AS step LIMIT 1) LIMIT 1
      ))`,
    ...words,
  ];
}
