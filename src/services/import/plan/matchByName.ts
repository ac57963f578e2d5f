import type { ImportField } from "@/src/types/import";
import type { StockLine } from "@/src/types/product";
import { uniqueKey } from "@/src/utils/fold";
import { IMPORT_FIELDS } from "@/src/utils/importFields";
import { inSlices, stageOf, type Pace } from "@/src/utils/pacing";

import type { Draft } from "./drafts";
import type { KnownProduct } from "./knownShop";

/** What a row would write to a product that the shop already has. */
export type EditOf = (draft: Draft) => Partial<StockLine>;

/** The rows and the products that have one name. */
interface Namesakes {
  drafts: Draft[];
  products: KnownProduct[];
}

/** Products that agree in some fields. Those before `next` are taken. */
interface Alike {
  products: KnownProduct[];
  next: number;
}

/** Finds the products that agree with every given field, however many share the name. */
function createFinder(products: KnownProduct[]): (wanted: Partial<StockLine>) => Alike {
  const indexes = new Map<string, Map<string, Alike>>();
  const keyOf = (line: Partial<StockLine>, fields: ImportField[]): string =>
    JSON.stringify(fields.map((field) => line[field]));
  function indexBy(fields: ImportField[]): Map<string, Alike> {
    const index = new Map<string, Alike>();
    for (const product of products) {
      const key = keyOf(product.line, fields);
      if (!index.has(key)) index.set(key, { products: [], next: 0 });
      index.get(key)?.products.push(product);
    }
    indexes.set(String(fields), index);
    return index;
  }
  return (wanted) => {
    const fields = IMPORT_FIELDS.filter((field) => wanted[field] !== undefined);
    const index = indexes.get(String(fields)) ?? indexBy(fields);
    return index.get(keyOf(wanted, fields)) ?? { products: [], next: 0 };
  };
}

/**
 * First as many rows as possible get a product that they would not change, which is why a second
 * import changes nothing, in whatever order its rows come. The rest pair off in order.
 */
function pairOff({ drafts, products }: Namesakes, editOf: EditOf): void {
  const find = createFinder(products);
  const holders = new Map<KnownProduct, Draft>();
  function give(draft: Draft, product?: KnownProduct): boolean {
    if (product) holders.set((draft.product = product), draft);
    return product !== undefined;
  }
  function firstFree(alike: Alike): KnownProduct | undefined {
    while (holders.has(alike.products[alike.next] as KnownProduct)) alike.next++;
    return alike.products[alike.next];
  }
  const searched = new Set<Alike>();
  /** A row with blank cells fits several products, so it can be asked to take another. */
  function giveUnchanged(draft: Draft): boolean {
    const alike = find(editOf(draft));
    if (searched.has(alike)) return false;
    searched.add(alike);
    return give(
      draft,
      firstFree(alike) ?? alike.products.find((held) => giveUnchanged(holders.get(held) as Draft)),
    );
  }
  for (const draft of drafts) if (!draft.fields.sku && giveUnchanged(draft)) searched.clear();

  // A row that names a category has fewer products to choose from, so it goes first.
  const placed = drafts.filter(({ fields }) => fields.categoryName);
  for (const draft of [...placed, ...drafts]) {
    const { categoryName, sku } = draft.fields;
    // The shop does not know this row's SKU, so a product that has one is another product.
    if (!draft.product) give(draft, firstFree(find({ categoryName, sku: sku ? null : undefined })));
  }
}

/** Finds the product of each row whose SKU found none. No product goes to two rows. */
export async function matchByName(
  drafts: Draft[],
  products: KnownProduct[],
  editOf: EditOf,
  pace: Pace,
): Promise<void> {
  const taken = new Set(drafts.map(({ product }) => product));
  // Only a row without a SKU can take a product that has one.
  const anyLacksSku = drafts.some(({ product, fields }) => !product && fields.name && !fields.sku);
  const isCandidate = (product: KnownProduct): boolean =>
    !taken.has(product) && (anyLacksSku || product.line.sku === null);
  const byName = new Map<string, Namesakes>();
  await inSlices(products, stageOf(pace, 0, 0.2), (slice) => {
    for (const product of slice.filter(isCandidate)) {
      const key = uniqueKey(product.line.name);
      if (!byName.has(key)) byName.set(key, { drafts: [], products: [] });
      byName.get(key)?.products.push(product);
    }
  });
  if (byName.size === 0) return;
  await inSlices(drafts, stageOf(pace, 0.2, 0.4), (slice) => {
    for (const draft of slice) {
      const { name } = draft.fields;
      if (name && !draft.product) byName.get(uniqueKey(name))?.drafts.push(draft);
    }
  });
  const contested = [...byName.values()].filter((namesakes) => namesakes.drafts.length > 0);
  await inSlices(contested, stageOf(pace, 0.4, 1), (slice) =>
    slice.forEach((namesakes) => pairOff(namesakes, editOf)),
  );
}
