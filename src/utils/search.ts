import { markUnstorable } from "./characters";
import { fold, foldCluster, splitClusters, unpadBarcode } from "./fold";

export interface TextRun {
  text: string;
  matched: boolean;
}

/** What a record is searched by. No word holds a line break, so none can match across fields. */
export function searchText(...fields: (string | null)[]): string {
  return fields.map((field) => fold(field ?? "")).join("\n");
}

export function searchWords(search: string): string[] {
  const words = fold(markUnstorable(search))
    .split(/[\s\0]+/)
    .map(unpadBarcode);
  return [...new Set(words)].filter((word) => word !== "");
}

/** Splits text into the runs that the words match and those between them. */
export function markMatches(text: string, words: string[]): TextRun[] {
  if (words.length === 0) return [{ text, matched: false }];
  const clusters = splitClusters(text);
  const pieces = clusters.map(foldCluster);
  const folded = pieces.join("");
  const hits = new Uint8Array(folded.length);
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1)) {
      hits.fill(1, at, at + word.length);
    }
  }

  const runs: TextRun[] = [];
  let offset = 0;
  clusters.forEach((cluster, index) => {
    const end = offset + (pieces[index] as string).length;
    // What folds to nothing, such as an apostrophe, is marked when it lies inside a match.
    let matched = hits[offset - 1] === 1 && hits[offset] === 1;
    for (; offset < end; offset++) matched ||= hits[offset] === 1;
    const last = runs[runs.length - 1];
    if (last?.matched === matched) last.text += cluster;
    else runs.push({ text: cluster, matched });
  });
  return runs;
}
