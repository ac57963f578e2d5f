import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Order } from "@/src/types/order";
import type { Sheet, SheetHead, SheetLine, SheetProduct } from "@/src/types/sheet";
import { describeFailure } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";
import type { Checked } from "@/src/validations/fields";
import { readUnits } from "@/src/validations/sheet";

import type { Repository } from "./repository/repository";

interface DraftLine extends SheetLine {
  units: Checked<number> | null;
}

interface Tally {
  filled: number;
  /** The filled lines of the chosen category, or all of them. */
  inScope: number;
  units: number;
}

interface DraftState extends Tally {
  head: SheetHead;
  status: "new" | "saving" | "saved";
  edits: number;
  /** Why the last write failed, until one succeeds. */
  failure: string | null;
  /** The products that stand at the top of the list, and how often that has changed. */
  lifted: string[];
  lifts: number;
  /** Scans that added nothing. They stay, since the next scan may come before anyone looks. */
  misses: { message: string; unknownCode?: string }[];
}

export interface SheetDraft extends Pick<Sheet, "id" | "kind"> {
  state: StoreApi<DraftState>;
  line(productId: string): SheetLine | undefined;
  type(product: SheetProduct, typed: string): void;
  changeHead(change: Partial<SheetHead>): void;
  lift(productIds: string[]): void;
  /** Adds 1 to the line of the product with this code. */
  scan(code: string): Promise<void>;
  forgetMisses(): void;
  /** The last code that no product had. Its misses are forgotten. */
  takeUnknownCode(): string | undefined;
  /** Whether the sheet holds some other delivery, which filling it would replace. */
  clashesWith(order: Order): boolean;
  /** Fills in what is due, where nothing has been typed. */
  fillFrom(order: Order): void;
  /** These three resolve to whether all is stored. Only `keep` stores untouched suggestions. */
  flush(): Promise<boolean>;
  finish(): Promise<boolean>;
  keep(): Promise<boolean>;
  discard(): Promise<void>;
  /** Gives up whatever is not stored yet. */
  abandon(): void;
}

function tally(lines: Iterable<DraftLine>, { category }: SheetHead): Tally {
  const sum = { filled: 0, inScope: 0, units: 0 };
  for (const { units, categoryId } of lines) {
    if (!units) continue;
    sum.filled++;
    if (!category || category.id === categoryId) sum.inScope++;
    if ("value" in units) sum.units += units.value;
  }
  return sum;
}

/** One open sheet. It owns what gets written and when that counts as saved; it has no timers. */
export function createSheetDraft(opened: Sheet, sheets: Repository["sheets"]): SheetDraft {
  const { id, kind } = opened;
  // Scans and writes take turns, so a write that is asked for after a scan includes it.
  const turns = new Mutex();
  const withUnits = (line: SheetLine): DraftLine => ({
    ...line,
    units: readUnits(kind, line.typed),
  });
  const lines = new Map(opened.lines.map((line) => [line.id, withUnits(line)]));
  const unsaved = new Map(opened.isStored ? [] : lines);
  const state = createStore<DraftState>(() => ({
    ...tally(lines.values(), opened.head),
    head: opened.head,
    status: opened.isStored ? "saved" : "new",
    edits: 0,
    failure: null,
    // A count goes on in the order of the list, past the lines that are done.
    lifted: kind === "count" ? [] : [...lines.keys()],
    lifts: 0,
    misses: [],
  }));

  function setLine(line: SheetLine): void {
    const read = withUnits(line);
    lines.set(line.id, read);
    unsaved.set(line.id, read);
  }

  function setTyped({ id, categoryId, quantity }: SheetProduct, typed: string): void {
    setLine({ id, categoryId, typed, stockThen: quantity });
  }

  function publishEdit(change?: Partial<SheetHead>): void {
    state.setState((before) => {
      const head = change ? { ...before.head, ...change } : before.head;
      return { ...tally(lines.values(), head), head, status: "saving", edits: before.edits + 1 };
    });
  }

  function type(product: SheetProduct, typed: string): void {
    setTyped(product, typed);
    publishEdit();
  }

  function lift(productIds: string[]): void {
    state.setState(({ lifted, lifts }) => ({
      lifted: [...new Set([...productIds, ...lifted])],
      lifts: lifts + 1,
    }));
  }

  function miss(message: string, unknownCode?: string): void {
    state.setState(({ misses }) => ({ misses: [...misses, { message, unknownCode }] }));
  }

  function addScanned(code: string, product: SheetProduct | null): void {
    if (!product) return miss(t("sheets.unknownCode", { code }), code);
    const units = lines.get(product.id)?.units ?? { value: 0 };
    if ("message" in units) miss(t("sheets.badLine", { ...product, problem: units.message }));
    else type(product, String(units.value + 1));
    lift([product.id]);
  }

  function scan(code: string): Promise<void> {
    // Looked up at once, so that a run of scans does not wait for the list to follow each one.
    const lookup = Promise.allSettled([sheets.productByCode(code)]);
    return turns.runExclusive(async () => {
      const [found] = await lookup;
      if (found.status === "fulfilled") addScanned(code, found.value);
      else miss(t("sheets.unreadCode", { code }));
    });
  }

  function takeUnknownCode(): string | undefined {
    const { misses } = state.getState();
    const code = misses.findLast(({ unknownCode }) => unknownCode)?.unknownCode;
    if (code) state.setState({ misses: misses.filter(({ unknownCode }) => unknownCode !== code) });
    return code;
  }

  function clashesWith(order: Order): boolean {
    const { head, filled } = state.getState();
    if (filled === 0) return false;
    if (head.orderId) return head.orderId !== order.id;
    return Boolean(head.contact && order.supplier && head.contact.id !== order.supplier.id);
  }

  function fillFrom(order: Order): void {
    const isReplacing = clashesWith(order);
    if (isReplacing) lines.forEach((line) => setLine({ ...line, typed: "" }));
    const due = order.lines.filter((line) => line.due > 0);
    for (const line of due) if (!lines.get(line.id)?.typed) setTyped(line, String(line.due));
    const kept = isReplacing ? { contact: null, reference: "" } : state.getState().head;
    publishEdit({ ...kept, orderId: order.id, contact: order.supplier ?? kept.contact });
    lift(due.map((line) => line.id));
  }

  async function store(): Promise<boolean> {
    const { head, edits, status } = state.getState();
    if (status !== "saving") return true;
    const written = [...unsaved.values()];
    try {
      await sheets.save(id, head, written);
    } catch (error) {
      state.setState({ failure: describeFailure(error) });
      return false;
    }
    for (const line of written) if (unsaved.get(line.id) === line) unsaved.delete(line.id);
    state.setState((now) => ({
      failure: null,
      status: now.edits === edits ? "saved" : now.status,
    }));
    return true;
  }

  const flush = (): Promise<boolean> => turns.runExclusive(store);
  const abandon = (): void => state.setState({ status: "saved", failure: null });

  return {
    id,
    kind,
    state,
    line: (productId) => lines.get(productId),
    type,
    changeHead: publishEdit,
    lift,
    scan,
    forgetMisses: () => state.setState({ misses: [] }),
    takeUnknownCode,
    clashesWith,
    fillFrom,
    flush,
    finish: flush,
    keep() {
      if (unsaved.size > 0) state.setState({ status: "saving" });
      return flush();
    },
    discard: () => turns.runExclusive(() => sheets.discard(id).then(abandon)),
    abandon,
  };
}
