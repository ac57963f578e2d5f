import type { Named } from "./named";
import type { StockLine } from "./product";
import type { Currency } from "./settings";

export type ImportField = keyof StockLine;
export type NumberField = "quantity" | "unitPriceMinor" | "costMinor" | "lowStockLevel";
export type DecimalMark = "." | ",";

/** Only a workbook has numbers. They leave no doubt about the decimal mark. */
export type Cell = string | number;

export interface FileRow {
  /** As a spreadsheet shows it. */
  number: number;
  /** May have holes. */
  cells: Cell[];
}

export interface FileColumn {
  index: number;
  title: string;
  /** Its first few different values. */
  samples: string[];
}

export interface FileTable {
  /** A workbook's sheets, and the place among them of the one that was read. */
  sheets: string[];
  sheet: number;
  columns: FileColumn[];
  /** Those under the header that hold anything. */
  rows: FileRow[];
  /** A row with cells beyond this has been split in the wrong places. */
  width: number;
}

/** The column of each field. Null leaves the field out. */
export type FieldColumns = Partial<Record<ImportField, number | null>>;

/** What the owner has said in the preview. */
export interface ImportChoices {
  columns?: FieldColumns;
  mark?: DecimalMark;
  quantities?: "file" | "shop";
}

export interface Supplier extends Named {
  company: string | null;
}

/** What a file is compared with. */
export interface ShopContents extends Currency {
  /** Oldest first. */
  products: (StockLine & { id: string })[];
  categories: Named[];
  suppliers: Supplier[];
}

export type RowProblem =
  | "nameless"
  | "repeated"
  | "total"
  | "remark"
  | "header"
  | "split"
  | "group"
  | "location"
  | "bare"
  | "namedTotal";
export type CellProblem =
  "adjusted" | "unreadable" | "outOfRange" | "shortened" | "longSku" | "repeatedSku" | "roundedSku";

export type RowNote = { said: string } & (
  { problem: RowProblem } | { problem: CellProblem; field: ImportField }
);

export interface RowCheck {
  row: number;
  notes: RowNote[];
  /** Null if the row is skipped. */
  stored: StockLine | null;
}

export interface MarkQuestion {
  row: number;
  said: string;
  readings: Record<DecimalMark, string>;
}

interface QuantityQuestion {
  count: number;
  example: { name: string; file: number; shop: number };
}

export interface ImportChanges {
  added: StockLine[];
  changed: { id: string; fields: Partial<StockLine> }[];
  /** By name. A name that is not here is a category or a supplier to create. */
  categoryIds: Map<string, string>;
  supplierIds: Map<string, string>;
}

export interface ImportTally {
  added: number;
  changed: number;
  unchanged: number;
  skipped: number;
  /** For each field, in how many of the shop's products it changes. */
  changedFields: Partial<Record<ImportField, number>>;
  newCategories: number;
  newSuppliers: number;
  /** Of the whole shop afterwards. */
  units: number;
  valueMinor: bigint;
}

export interface ImportPlan {
  columns: FieldColumns;
  /** The fields whose column the owner has yet to choose, with the columns that fit equally. */
  undecided: Partial<Record<ImportField, number[]>>;
  markQuestion: MarkQuestion | null;
  quantityQuestion: QuantityQuestion | null;
  /** The first thing that the owner must answer before the import. */
  awaits: "columns" | "mark" | "quantities" | null;
  checks: RowCheck[];
  tally: ImportTally;
  changes: ImportChanges;
}
