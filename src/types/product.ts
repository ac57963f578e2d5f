import type { MovementKind, UndoState } from "./ledger";

export interface ProductInput {
  name: string;
  categoryId: string;
  sku: string | null;
  quantity: number;
  unitPriceMinor: number;
  costMinor: number | null;
  lowStockLevel: number | null;
  supplierId: string | null;
  description: string | null;
}

export interface ProductSave {
  /** Without one, the product is new. */
  id?: string;
  /** A field that is left out stays as it is stored. */
  fields: Partial<ProductInput>;
  /** The name of a category to create, which takes the place of `categoryId`. */
  newCategory?: string;
}

export interface Movement extends UndoState {
  id: string;
  entryId: string;
  kind: MovementKind;
  delta: number;
  reason: string | null;
  quantityAfter: number;
  createdAt: string;
}

export interface ProductSummary {
  id: string;
  name: string;
  sku: string | null;
  categoryName: string;
  quantity: number;
  unitPriceMinor: number;
  lowStockLevel: number | null;
  onOrder: number;
}

export interface Product extends ProductInput, ProductSummary {
  supplierName: string | null;
  /** The latest ones, newest first. */
  movements: Movement[];
}

export type ProductSort = "name" | "quantity" | "value";

export type ProductFilter =
  | { kind: "category"; categoryId: string; sort: ProductSort; search?: string }
  | { kind: "low"; sort: ProductSort }
  | { kind: "withoutCost" }
  | { kind: "supplier"; supplierId: string }
  | { kind: "search"; search: string };

export type StockLine = Omit<ProductSummary, "id" | "onOrder"> &
  Pick<Product, "supplierName" | "costMinor" | "description">;

/** A product's price or cost, before and after a change of decimals. */
export interface PriceChange {
  name: string;
  kind: "price" | "cost";
  beforeMinor: number;
  afterMinor: number;
}

export interface RescalePreview {
  /** Null without products. If rescaling is not exact, it is a price that shows why. */
  example: PriceChange | null;
  roundedCount: number;
  isTooLarge: boolean;
}
