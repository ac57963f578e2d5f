export interface ProductInput {
  name: string;
  categoryId: string;
  sku: string | null;
  quantity: number;
  unitPriceMinor: number;
  lowStockLevel: number | null;
  supplierId: string | null;
  description: string | null;
}

/** Without a quantity, the stored one stays. */
export type ProductEdit = Omit<ProductInput, "quantity"> & { quantity?: number };

export interface Movement {
  id: string;
  delta: number;
  reason: string | null;
  quantityAfter: number;
  createdAt: string;
}

export interface ProductSummary {
  id: string;
  name: string;
  categoryName: string;
  quantity: number;
  unitPriceMinor: number;
  lowStockLevel: number | null;
}

export interface Product extends ProductInput, ProductSummary {
  supplierName: string | null;
  /** The latest ones, newest first. */
  movements: Movement[];
}

export type ProductSort = "name" | "quantity" | "value";

export type ProductFilter =
  | { kind: "category"; categoryId: string; sort: ProductSort }
  | { kind: "low"; sort: ProductSort }
  | { kind: "supplier"; supplierId: string }
  | { kind: "search"; search: string };

export type StockLine = Omit<ProductSummary, "id"> & Pick<Product, "sku" | "supplierName">;
