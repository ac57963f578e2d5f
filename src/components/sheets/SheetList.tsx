import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { EmptyState, NoMatches } from "@/src/components/ui/feedback/EmptyState";
import { PagedList } from "@/src/components/ui/lists/PagedList";
import { FIELD_LIST } from "@/src/components/ui/screens/keyboard";
import { useSheetRows, type SheetDraft } from "@/src/hooks/data/sheets";
import { markSaved, useJustSaved } from "@/src/stores/justSaved";
import type { SheetProduct } from "@/src/types/sheet";
import { t } from "@/src/utils/i18n";

import { ListHeading } from "./ListParts";
import { QuantityRow, type Fields } from "./QuantityRow";
import { KINDS } from "./sheetKinds";

interface SheetListProps {
  draft: SheetDraft;
  search: string;
  onClearSearch(): void;
  /** Next was pressed in the last row. */
  onEnd(): void;
}

export function SheetList({ draft, search, onClearSearch, onEnd }: SheetListProps): ReactElement {
  const { contactKind, ListHeader } = KINDS[draft.kind];
  const contactId = useStore(draft.state, ({ head }) => head.contact?.id);
  const categoryId = useStore(draft.state, ({ head }) => head.category?.id);
  const supplierId = contactKind === "supplier" ? contactId : undefined;
  const list = useSheetRows(draft, { search, supplierId, categoryId });
  const { rows, isCurrent } = list;
  const isSearching = list.filter.search !== "";
  const [fields] = useState<Fields>(() => new Map());

  // A product that was just added, or tapped in Review, comes to the top and takes the focus.
  const wanted = useJustSaved((records) => records.sheetRows);
  const bringUp = useEffectEvent((id: string) => {
    draft.lift([id]);
    onClearSearch();
  });
  useEffect(() => wanted && bringUp(wanted.id), [wanted]);
  useEffect(() => {
    if (!wanted || !isCurrent) return;
    fields.get(wanted.id)?.focus();
    markSaved("sheetRows", undefined);
  }, [wanted, isCurrent, fields]);

  function type(product: SheetProduct, text: string): void {
    draft.type(product, text);
    // It would otherwise be lost among the rest when the search ends.
    if (isSearching) draft.lift([product.id]);
  }

  const goTo = (id?: string): void => (id ? fields.get(id)?.focus() : onEnd());

  return (
    <PagedList
      list={list}
      keyboard={FIELD_LIST}
      header={ListHeader && !isSearching ? <ListHeader draft={draft} /> : undefined}
      empty={
        isSearching ? (
          <NoMatches />
        ) : (
          <EmptyState glyph="package-variant" title={t("products.empty")} />
        )
      }
      renderItem={({ item, index }) => (
        <>
          {item.part === "rest" && rows?.[index - 1]?.part === "leading" && (
            <ListHeading>{t("sheets.otherProducts")}</ListHeading>
          )}
          <QuantityRow
            draft={draft}
            product={item}
            fields={fields}
            nextId={rows?.[index + 1]?.id}
            onType={type}
            onNext={goTo}
          />
        </>
      )}
    />
  );
}
