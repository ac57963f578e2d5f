import { fold } from "@/src/utils/fold";

import { HEADER_WORDS, LINKING_WORDS, ONLY_ALONE, OTHER_MATTERS, type Role } from "./headerWords";

export interface Fit {
  role: Role;
  /** Lower is surer. */
  rank: number;
  /** The whole header is a known word, and does not merely hold one. */
  isExact: boolean;
}

const LONGEST_HEADER = 100;
// After the everyday words, and before the last resorts such as "Opening stock" and "RRP".
const PARTIAL_RANK = 1.5;
// In this order, so that "Min stock" is no quantity and "Price (cost)" is no price.
const PARTIAL_ROLES: Role[] = ["costMinor", "unitPriceMinor", "lowStockLevel", "quantity"];
const NO_WORDS = /^[\d.,]*$/;
const BRACKETED = /[([].*[)\]]/;
// Square and Loyverse end a header with the name of a shop, which may hold any word.
const WITH_SHOP_NAME = /^(current quantity|new quantity|stock alert count) .*|\[.*\]$/i;

const listed = (words: string): string[] => words.split(/,\s*/);
const anyOf = (phrases: string[]): RegExp => new RegExp(`(^| )(${phrases.join("|")})( |$)`);

const LINKS = new Set(listed(LINKING_WORDS));
const ALONE = new Set(listed(ONLY_ALONE));
const OTHER_MATTER = anyOf(listed(OTHER_MATTERS));
const EXACT = new Map(
  Object.entries(HEADER_WORDS)
    .flatMap(([role, groups]) =>
      groups.flatMap((group, rank) =>
        listed(group).map((phrase): [string, Fit] => [
          phrase,
          { role: role as Role, rank, isExact: true },
        ]),
      ),
    )
    .map(([phrase, fit]) => [phrase.replace(/ /g, ""), fit]),
);
const PARTIAL = PARTIAL_ROLES.map((role) => ({
  role,
  pattern: anyOf(HEADER_WORDS[role].flatMap(listed).filter((phrase) => !ALONE.has(phrase))),
}));
const MONEY_PHRASE = anyOf(
  [...HEADER_WORDS.costMinor, ...HEADER_WORDS.unitPriceMinor]
    .flatMap(listed)
    .filter((phrase) => OTHER_MATTER.test(phrase)),
);

function wordsOf(title: string): string[] {
  // Before folding, which would join the d' of "prix d'achat" to its noun.
  const spaced = title.replace(/['’]/g, " ").replace(/#|n[°º]/gi, " no ");
  const words = fold(spaced)
    .replace(/\d+/g, " 1 ")
    .split(/[^a-z1]+/);
  return words.filter((word) => word !== "" && !LINKS.has(word));
}

/** What a column with this header is for, if the header tells. */
export function fitOf(title: string): Fit | null {
  // "In stock?" holds yes or no, even where it is written as 1 or 0.
  if (title.length > LONGEST_HEADER || title.endsWith("?") || NO_WORDS.test(title)) return null;
  const exact = EXACT.get(wordsOf(title).join(""));
  if (exact) return exact;
  const telling = wordsOf(title.replace(WITH_SHOP_NAME, "$1")).join(" ");
  const unbracketed = wordsOf(title.replace(BRACKETED, ""));
  const known = EXACT.get(unbracketed.join(""));
  const { role } = PARTIAL.find(({ pattern }) => pattern.test(telling)) ?? known ?? {};
  // A known word is no other matter: "Item code (SKU)", "Sales price incl. tax".
  const own = unbracketed.join(" ");
  const rest =
    role === known?.role && OTHER_MATTER.test(own)
      ? telling.replace(own, "")
      : telling.replace(MONEY_PHRASE, "$1price$3");
  if (OTHER_MATTER.test(rest)) return null;
  return role ? { role, rank: PARTIAL_RANK, isExact: false } : null;
}
