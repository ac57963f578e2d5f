export interface Dice {
  /** A whole number from 0 up to, but not including, `limit`. */
  below(limit: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

/** The same seed gives the same throws. */
export function createDice(seed: number): Dice {
  let state = (Math.abs(seed) * 7919 + 104_729) % 2_147_483_647 || 1;
  function below(limit: number): number {
    state = (state * 48_271) % 2_147_483_647;
    return Math.floor((state / 2_147_483_647) * limit);
  }
  return { below, pick: (items) => items[below(items.length)] as (typeof items)[number] };
}

const QUALITIES = [
  "Organic",
  "Classic",
  "Large",
  "Mini",
  "Dark",
  "Fresh",
  "Smoked",
  "Wild",
  "Spiced",
  "Golden",
  "Crème",
  "Süßer",
  "Łódzki",
  "Домашний",
  "Ελληνικό",
  "有机",
  "ガラス",
  "أخضر",
];
const THINGS = [
  "coffee",
  "green tea",
  "honey",
  "olive oil",
  "soap",
  "candle",
  "notebook",
  "pasta",
  "jam",
  "rice",
  "éclair",
  "jalapeño",
  "Käse",
  "çay",
  "сыр",
  "μέλι",
  "绿茶",
  "ボトル",
  "김치",
  "شاي",
];
const SIZES = ["g", "ml", "pack", "cm"];
const WORDS =
  "order pay call check rent invoice delivery crates shelf before after Friday March the two for and from café счёт 占位符 back door 50% price list count boxes".split(
    " ",
  );

export const CATEGORIES = [
  "Groceries",
  "Bakery",
  "Beverages",
  "Cleaning",
  "Dairy",
  "Épicerie fine",
  "Frozen",
  "Garden",
  "Gifts",
  "Hardware",
  "Household",
  "Pets",
  "Produce",
  "Seafood",
  "Snacks",
  "Stationery",
  "Toiletries",
  "Toys",
  "Напитки",
  "茶叶",
];

export function productName({ pick, below }: Dice): string {
  return `${pick(QUALITIES)} ${pick(THINGS)} ${below(1000) + 1} ${pick(SIZES)}`;
}

export function price({ below }: Dice): number {
  return 25 * (1 + below(400));
}

export function tradeName({ pick, below }: Dice): string {
  return `${pick(QUALITIES)} ${pick(["Traders", "Foods", "Wholesale", "Market"])} ${below(900) + 100}`;
}

/** Words and line breaks, exactly `length` characters long. */
export function prose({ pick, below }: Dice, length: number): string {
  let text = pick(WORDS);
  while (text.length < length) text += (below(12) === 0 ? "\n" : " ") + pick(WORDS);
  return text.slice(0, length);
}

/** Prose with numbers in it, so that it has about as many different words as real text has. */
export function longText(dice: Dice, length: number): string {
  const numbered = (space: string): string => (dice.below(3) ? space : ` ${dice.below(100_000)} `);
  return prose(dice, length).replace(/ /g, numbered).slice(0, length);
}
