import * as fc from "fast-check";

import { formatDay, formatMoment } from "@/src/utils/dates";
import { fold, sortKey, uniqueKey } from "@/src/utils/fold";
import { markMatches, searchWords } from "@/src/utils/search";
import { contactSchema } from "@/src/validations/contact";
import { accept } from "@/src/validations/fields";
import { currencySchema } from "@/src/validations/settings";

import { contactInput, SEED } from "../support/shop";

const acceptContact = (changes) =>
  accept(contactSchema, contactInput({ kind: "customer", ...changes }));

const marked = (text, search) =>
  markMatches(text, searchWords(search))
    .map((run) => (run.matched ? `[${run.text}]` : run.text))
    .join("");

test.each([
  ["Le Café", "cafe", "Le [Café]"],
  ["Cafe\u0301 noir", "CAFÉ", "[Cafe\u0301] noir"],
  ["СЧЁТ 5", "счет", "[СЧЁТ] 5"],
  ["测试搜索占位符", "占位", "测试搜索[占位]符"],
  ["Große Straße 1", "1 strasse", "Große [Straße] [1]"],
  ["😀😀 Łódź øl đ ılık", "lodz ol ilik", "😀😀 [Łódź] [øl] đ [ılık]"],
  ["İstanbul", "istanbul", "[İstanbul]"],
  ["ΟΔΌΣ", "οδος", "[ΟΔΌΣ]"],
  ["Anton’s “best”", `anton's "best"`, "[Anton’s] [“best”]"],
  ["カ\u3099ラス", "ガラス", "[カ\u3099ラス]"],
  ["김치".normalize("NFD"), "김치", `[${"김치".normalize("NFD")}]`],
  ["ガラス", "カラス", "ガラス"],
  ["कुल", "कल", "कुल"],
])("in %s, the search %s marks %s", (text, search, expected) => {
  expect(marked(text, search)).toBe(expected);
});

test("marking keeps every character, and composed and decomposed text fold alike", () => {
  const letters = fc.constantFrom(..."aZéÅßẞİıłЁйΣςάガ한😀 '’\n%_", "\u0301", "\u200d");
  fc.assert(
    fc.property(
      fc.string({ unit: letters }),
      fc.string({ unit: letters, maxLength: 3 }),
      (text, search) => {
        const runs = markMatches(text, searchWords(search));
        expect(runs.map((run) => run.text).join("")).toBe(text);
        expect(runs.some((run) => run.matched)).toBe(
          searchWords(search).some((word) => fold(text).includes(word)),
        );
        expect(fold(text.normalize("NFD"))).toBe(fold(text.normalize("NFC")));
      },
    ),
    { seed: SEED, numRuns: 1000 },
  );
});

test("names are the same in any case and script, but not with other accents", () => {
  const pairs = [
    ["Drinks", "dRINKS"],
    ["СЫР", "сыр"],
    ["Straße", "STRASSE"],
    ["ΟΔΟΣ", "οδος"],
    ["İçecek", "içecek"],
    ["Pâté", "pa\u0302te\u0301"],
    ["Hot  drinks", "hot\u00a0drinks"],
  ];
  for (const [one, other] of pairs) expect(uniqueKey(one)).toBe(uniqueKey(other));
  expect(uniqueKey("Pâte")).not.toBe(uniqueKey("Pâté"));
});

test("name order is natural", () => {
  const names = ["Box 0", "Box 2", "box 007", "box 10", "Box 100", "Éclair", "Fig"];
  const sorted = [...names].reverse().sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
  expect(sorted).toEqual(names);
});

test("dates read as today, yesterday or the date, by the local calendar", () => {
  const today = new Date(2027, 0, 6).getTime();
  const days = [
    new Date(2027, 0, 6, 0, 5),
    new Date(2027, 0, 5, 23, 55),
    new Date(2027, 0, 4, 9, 15),
    new Date(2026, 11, 28, 8, 0),
  ].map((date) => date.toISOString());
  expect(days.map((day) => formatDay(day, today))).toEqual([
    "Today, 00:05",
    "Yesterday",
    "4 Jan 2027",
    "28 Dec 2026",
  ]);
  expect(days.map((day) => formatMoment(day, today))).toEqual([
    "Today, 00:05",
    "Yesterday, 23:55",
    "4 Jan, 09:15",
    "28 Dec 2026, 08:00",
  ]);
});

test("a phone number pasted from an address book is accepted", () => {
  const phone = "\u202a+\ufe0e1\u00a0(555)\u2011010\u20119999\u202c";
  expect(acceptContact({ phone }).phone).toBe("+1 (555)-010-9999");
});

test.each([
  ["mailto:mo@shop.example", "mo@shop.example"],
  ["MAILTO:mo%2Bx@shop.example?subject=Hello%20there", "mo+x@shop.example"],
  ["Shop <mo@shop.example>", "mo@shop.example"],
  ['"Shop, Mo" < mo@shop.example > ', "mo@shop.example"],
  ["mo@shop.example<mailto:mo@shop.example>", "mo@shop.example"],
  ["o’neil＠shop.example\u200b", "o'neil@shop.example"],
  ["मो@दुकान.example", "मो@दुकान.example"],
])("the address %j is stored as %j", (email, stored) => {
  expect(acceptContact({ email }).email).toBe(stored);
});

test.each([
  "orders@shop",
  "a b@shop.example",
  "E:mo@shop.example",
  "mo@shop.example)",
  "mo@shop.example.",
  "<mo@shop.example",
  "al@shop.example, Mo <mo@shop.example>",
  "al@shop.example;mo@shop.example",
  "mailto:",
  "Shop < >",
])("the address %j is refused", (email) => {
  expect(() => acceptContact({ email })).toThrow("name@example.com");
});

test.each([
  [{ phone: "555 CALL" }, "only digits, spaces, +, -, ( and )"],
  [{ phone: "()" }, "only digits"],
  [{ name: " \u200b " }, "Enter a name"],
  [{ name: "😀".repeat(81) }, "1 character over the limit of 80"],
])("the contact %j is refused", (changes, message) => {
  expect(() => acceptContact(changes)).toThrow(message);
});

test.each(["1", ".", "-"])(
  "the currency symbol %j would change prices, and is refused",
  (currencySymbol) => {
    expect(() => accept(currencySchema, { currencySymbol, decimals: 2 })).toThrow("currency sign");
  },
);
