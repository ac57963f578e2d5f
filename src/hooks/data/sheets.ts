import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useStore } from "zustand";

import { repository } from "@/src/services/repository";
import { createSheetDraft, type SheetDraft } from "@/src/services/sheetDraft";
import { setArrival } from "@/src/stores/arrival";
import { markSaved } from "@/src/stores/justSaved";
import { offerUndo, showToast } from "@/src/stores/toast";
import type { ProductSave } from "@/src/types/product";
import type {
  Sheet,
  SheetFilter,
  SheetKind,
  SheetOutcome,
  SheetReview,
  SheetRow,
  ShortfallKind,
} from "@/src/types/sheet";
import { t } from "@/src/utils/i18n";

import { recordKey } from "./cache";
import { offerEntryUndo } from "./entries";
import { useAutosave } from "./useAutosave";
import { usePagedRows, type PagedRows } from "./usePagedRows";
import { useOpeningQuery, useShownQuery, type Read } from "./useReads";
import { useTapWrite, useWrite, type Write } from "./useWrite";

export type { SheetDraft } from "@/src/services/sheetDraft";

export interface DraftProps {
  draft: SheetDraft;
}

const { sheets, orders } = repository;

export const UNFINISHED_KINDS: Read<SheetKind[] | null> = [
  recordKey("unfinishedSheets"),
  sheets.unfinishedKinds,
];

export function useUnfinishedKinds(): UseQueryResult<SheetKind[] | null> {
  return useShownQuery(...UNFINISHED_KINDS);
}

export function useSheet(id: string): UseQueryResult<Sheet | null> {
  return useOpeningQuery(recordKey("sheets", id), () => sheets.open(id));
}

export function useSheetDraft(opened: Sheet): SheetDraft {
  const [draft] = useState(() => createSheetDraft(opened, sheets));
  useAutosave(draft);
  return draft;
}

export function useSheetRows(
  draft: SheetDraft,
  filter: SheetFilter,
): PagedRows<SheetRow, SheetFilter> {
  // Search results keep their order, so that no row moves while it is typed in.
  const lifts = useStore(draft.state, (state) => (filter.search ? 0 : state.lifts));
  return usePagedRows("sheetRows", { ...filter, lifts }, (wanted, range) =>
    sheets.rows(wanted, draft.state.getState().lifted, range),
  );
}

export function useProductCount(categoryId: string | null): UseQueryResult<number> {
  return useShownQuery(recordKey("productCount", categoryId), () =>
    sheets.countProducts(categoryId),
  );
}

export function useDeliveredProductSave(): Write<ProductSave> {
  return useWrite(sheets.addDelivered, (product, { fields }) => {
    markSaved("sheetRows", product);
    if (fields.quantity) setArrival({ product, units: fields.quantity });
  });
}

export function useSheetDiscard(draft: SheetDraft): Write {
  return useWrite(draft.discard);
}

export function useSheetKeeping(draft: SheetDraft): Write<void, boolean> {
  return useWrite(draft.keep);
}

export function useSheetReview(id: string): UseQueryResult<SheetReview | null> {
  return useShownQuery(recordKey("sheetReviews", id), () => sheets.review(id));
}

export function useShortfallChoice(id: string): (kind: ShortfallKind) => void {
  return useTapWrite((kind: ShortfallKind) => sheets.setShortfallKind(id, kind));
}

async function undoOrder(id: string): Promise<void> {
  await orders.setCancelled(id, true);
  showToast(t("orders.cancelled"));
}

function announce(kind: SheetKind, { id, totals }: SheetOutcome): void {
  const message = t(`sheets.${kind}.done`, {
    units: t("counts.units", { count: totals.units }),
    products: t("counts.products", { count: totals.products }),
    differing: totals.differing,
  });
  if (!id) showToast(message);
  else if (kind === "order") offerUndo({ message, undo: () => undoOrder(id) });
  else offerEntryUndo(message, id);
}

export function useSheetConfirmation({ id, kind }: SheetReview): Write<void, SheetOutcome> {
  return useWrite(
    () => sheets.confirm(id),
    (outcome) => announce(kind, outcome),
  );
}
