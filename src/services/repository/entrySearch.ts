import { MOVEMENT_KINDS, type MovementKind } from "@/src/types/ledger";
import { fold } from "@/src/utils/fold";
import { t } from "@/src/utils/i18n";
import { searchWords } from "@/src/utils/search";

import type { Sql } from "../database/connection";

import { joinClauses, type Clause } from "./records";

// With more hits than this, a page of them turns up sooner among the newest entries than a list of all.
const MOST_HITS_LISTED = 8000;

/** The kind is written out, because SQLite picks each kind's index by the statement's text. */
export function hasKind(kind: MovementKind): string {
  return `instr(kinds, '${MOVEMENT_KINDS.find((known) => known === kind)}')`;
}

function kindsNamed(word: string): MovementKind[] {
  return MOVEMENT_KINDS.filter((kind) => fold(t(`kinds.${kind}`)) === word);
}

/** Conditions on an entry's own row, of which any one finds the word. */
function inHead(word: string): Clause[] {
  return [
    ["search_text NOT NULL AND instr(search_text, ?)", word],
    ["contact_id IN (SELECT id FROM contacts c WHERE instr(c.search_text, ?))", word],
    ...kindsNamed(word).map((kind): Clause => [hasKind(kind)]),
  ];
}

function hitsOf(word: string): Clause {
  const inLines: Clause = [
    `SELECT entry_seq FROM products p INDEXED BY products_for_search
     CROSS JOIN movements ON product_seq = p.seq WHERE instr(p.search_text, ?)`,
    word,
  ];
  const inHeads = inHead(word).map((where) =>
    joinClauses([["SELECT seq FROM entries"], where], " WHERE "),
  );
  return joinClauses([...inHeads, inLines], " UNION ALL ");
}

function holds(word: string): Clause {
  const [head, ...params] = joinClauses(inHead(word), " OR ");
  return [
    `(EXISTS (SELECT 1 FROM entries WHERE seq = e.seq AND (${head}))
      OR EXISTS (SELECT 1 FROM movements line CROSS JOIN products p ON p.seq = line.product_seq
        WHERE line.entry_seq = e.seq AND instr(p.search_text, ?)))`,
    ...params,
    word,
  ];
}

/** Each word must name a kind of the entry `e`, or occur in its reason, its contact or a product. */
export async function entriesMatching(sql: Sql, search: string): Promise<Clause[]> {
  const conditions: Clause[] = [];
  for (const word of searchWords(search)) {
    const [hits, ...params] = hitsOf(word);
    const { seqs, count } = (await sql.getFirstAsync(
      `SELECT json_group_array(seq) AS seqs, count(*) AS count
       FROM (${hits} LIMIT ${MOST_HITS_LISTED + 1})`,
      params,
    )) as { seqs: string; count: number };
    conditions.push(
      count > MOST_HITS_LISTED ? holds(word) : ["e.seq IN (SELECT value FROM json_each(?))", seqs],
    );
    if (count === 0) break;
  }
  return conditions;
}
