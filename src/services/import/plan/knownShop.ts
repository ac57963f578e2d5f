import type { ShopContents, Supplier } from "@/src/types/import";
import type { Named } from "@/src/types/named";
import type { StockLine } from "@/src/types/product";
import { skuKey } from "@/src/utils/fold";
import { inSlices, type Pace } from "@/src/utils/pacing";

import { cleanLine, cleanProse, nameKey } from "../text";

export interface KnownProduct {
  id: string;
  /** As a row that says the same would be read, so that the two compare with `===`. */
  line: StockLine;
}

/** Categories, or suppliers. */
export interface Names {
  /** The one spelling of a name: the shop's, or else the first that was asked for. */
  spell(name: string): string;
  ids: Map<string, string>;
}

export interface KnownShop {
  products: KnownProduct[];
  /** The product that has this SKU or, if there is none, the SKU's key. */
  identify(sku: string): KnownProduct | string;
  categories: Names;
  suppliers: Names;
}

function namesOf(records: (Named & Partial<Supplier>)[]): Names {
  const ids = new Map<string, string>();
  const byText = new Map<string, string>();
  const byKey = new Map<string, string>();
  function spell(name: string, spelling = name): string {
    const text = cleanLine(name);
    if (byText.has(text)) return byText.get(text) as string;
    const key = nameKey(text);
    if (!byKey.has(key)) byKey.set(key, spelling);
    return byKey.get(key) as string;
  }
  for (const { id, name } of records) {
    if (byText.has(cleanLine(name))) continue;
    spell(name);
    byText.set(cleanLine(name), name);
    ids.set(name, id);
  }
  // A file often names the firm where the shop has the person.
  for (const { name, company } of records) if (company) spell(company, spell(name));
  return { spell, ids };
}

export async function knowShop(shop: ShopContents, pace: Pace): Promise<KnownShop> {
  const [categories, suppliers] = [namesOf(shop.categories), namesOf(shop.suppliers)];
  const products: KnownProduct[] = [];
  const [bySku, byKey] = [new Map<string, KnownProduct>(), new Map<string, KnownProduct>()];
  await inSlices(shop.products, pace, (slice) => {
    for (const stored of slice) {
      const line = {
        ...stored,
        name: cleanLine(stored.name),
        description: stored.description && cleanProse(stored.description),
        categoryName: categories.spell(stored.categoryName),
        supplierName: stored.supplierName && suppliers.spell(stored.supplierName),
      };
      const product = { id: stored.id, line };
      products.push(product);
      if (line.sku === null) continue;
      bySku.set(line.sku, product);
      byKey.set(skuKey(line.sku), product);
    }
  });
  // By its exact text first, since a shop from 1.0 may hold two SKUs with one key.
  function identify(sku: string): KnownProduct | string {
    const key = skuKey(sku);
    return bySku.get(sku) ?? byKey.get(key) ?? key;
  }
  return { products, identify, categories, suppliers };
}
