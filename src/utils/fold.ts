// Keys made here are stored. Changing how they are made needs a migration that rebuilds them.
import { plainCharacters } from "./characters";

// A character with what attaches to it: marks, Hangul vowels and finals, half-width voicing marks.
const CLUSTER = /[\s\S][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;
// What lower case alone does not fold, with the character before, to which a mark may belong.
const BEYOND_ASCII = /[ -~]?[^\n -&(-_a-~]+/g;
// Latin, Greek, Cyrillic and Arabic.
const ACCENTED = /([a-z\u00c0-\u024f\u0370-\u052f\u0620-\u06d5])\p{M}+/gu;

const PLAIN_SPELLINGS: Record<string, string> = {
  ...{ ł: "l", ø: "o", đ: "d", ð: "d", ħ: "h", ı: "i", æ: "ae", œ: "oe", ß: "ss", þ: "th" },
  ...{ ς: "σ", "'": "", "\u2044": "/" },
  // Arabic: the stretching stroke, and the letters that keyboards and writers swap for each other.
  ...{ "\u0640": "", "\u0671": "\u0627", "\u0629": "\u0647", "\u06a9": "\u0643" },
  ...{ "\u0649": "\u064a", "\u06cc": "\u064a" },
};

// Letters that Unicode puts at the end of their alphabet, each run led by the letter that they follow.
const ALPHABET_RUNS = [
  ..."eə nŋ аә гґғ дђѓ еє зѕ иіїйј кқ лљ нњң оө тћќ уўұү хһ чџ".split(" "),
  ...["\u0628\u067e", "\u062c\u0686", "\u0632\u0698", "\u0643\u06af"],
];
const ABOVE_ALL_TEXT = 0x10ff00;

function replacing(table: Record<string, string>): (text: string) => string {
  const pattern = new RegExp(`[${Object.keys(table).join("")}]`, "g");
  return (text) => text.replace(pattern, (found) => table[found] as string);
}

const spellPlainly = replacing(PLAIN_SPELLINGS);
const placeInAlphabet = replacing(
  Object.fromEntries(
    ALPHABET_RUNS.flatMap(([leader, ...letters]) =>
      letters.map((letter, at) => [letter, leader + String.fromCodePoint(ABOVE_ALL_TEXT + at)]),
    ),
  ),
);

const isAscii = (text: string): boolean => !/[^ -~]/.test(text);
const singleSpaced = (text: string): string => text.replace(/\s{2,}|[^\S ]/g, " ").trim();

const foldedClusters = new Map<string, string>();

export function splitClusters(text: string): string[] {
  return text.match(CLUSTER) ?? [];
}

/** Folding cluster by cluster lets a match be traced back to the characters that it came from. */
export function foldCluster(cluster: string): string {
  let folded = foldedClusters.get(cluster);
  if (folded === undefined) {
    const decomposed = plainCharacters(cluster).normalize("NFKD").toLowerCase();
    folded = spellPlainly(decomposed.replace(ACCENTED, "$1")).normalize("NFC");
    foldedClusters.set(cluster, folded);
  }
  return folded;
}

/** Text without case, accents or apostrophes, in plain characters. */
export function fold(text: string): string {
  return text.replace(BEYOND_ASCII, (run) => run.replace(CLUSTER, foldCluster)).toLowerCase();
}

/** Equal for names that differ only in case, spacing or plain characters. Accents tell them apart. */
export function uniqueKey(text: string): string {
  const plain = singleSpaced(plainCharacters(text));
  if (isAscii(plain)) return plain.toLowerCase();
  // Lower, upper, lower: ẞ, ß and SS only meet that way.
  const caseless = plain.normalize("NFD").toLowerCase().toUpperCase().toLowerCase();
  return caseless.replace(/i\u0307/g, "i").normalize("NFC");
}

/** Scanners give one barcode as 12, 13 or 14 digits, by putting zeros before it. */
export function unpadBarcode(code: string): string {
  return code.replace(/^(00(?=\d{12}$)|0(?=\d{12,13}$))/, "");
}

/** Equal for SKUs that are the same code. */
export function skuKey(sku: string): string {
  return unpadBarcode(uniqueKey(sku));
}

/** The key of a record from release 1.0 whose own key, as now made, belongs to another record. */
export function twinKey(key: string, text: string): string {
  return `${key}\n${text}`;
}

const NUMBERS = /(\B\.)?\d+([.,]\d+)*/g;
const AMOUNT = /^([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:[.,](\d+))?$/;

/** The count of whole digits comes first. The closing space sorts before any further digit. */
function amountKey(whole: string, fraction = ""): string {
  const digits = whole.replace(/^0+|,/g, "") || "0";
  return `${String(digits.length).padStart(3, "0")}${digits}${fraction.replace(/0+$/, "")} `;
}

/** What is no amount, such as the version 1.2.10, is a row of whole numbers. */
function numberKey(number: string): string {
  const amount = AMOUNT.exec(number);
  if (amount) return amountKey(amount[1] as string, amount[2]);
  return number.replace(/(\d+)[.,]?/g, (_, whole: string) => amountKey(whole));
}

/** Sorts bytewise in natural order. */
export function sortKey(text: string): string {
  const placed = isAscii(text) ? text : placeInAlphabet(text.normalize("NFC").toLowerCase());
  return singleSpaced(fold(placed).replace(NUMBERS, numberKey));
}
