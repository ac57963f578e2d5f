import { useState, type ComponentRef, type ReactElement } from "react";
import { TextInput, useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import { selectAll } from "@/src/components/ui/fields/selectAll";
import { RowCard } from "@/src/components/ui/lists/RowCard";
import type { SheetDraft } from "@/src/hooks/data/sheets";
import { CARET } from "@/src/theme/caret";
import { useTextScale } from "@/src/theme/textScale";
import type { SheetProduct } from "@/src/types/sheet";
import { t } from "@/src/utils/i18n";
import { dotted } from "@/src/utils/lines";
import { changeOf } from "@/src/validations/sheet";

import { RowProblem } from "./ListParts";

// Seven digits. With large text the field stops growing, and leaves the name some room.
const FIELD_WIDTH = 86;
const LARGEST_SHARE_OF_WINDOW = 0.3;

export type Fields = Map<string, ComponentRef<typeof TextInput> | null>;

interface QuantityRowProps {
  draft: SheetDraft;
  product: SheetProduct;
  /** The fields that are drawn, by their product's id. */
  fields: Fields;
  nextId?: string;
  onType(product: SheetProduct, text: string): void;
  onNext(nextId?: string): void;
}

/** It reads its own line from the draft, so a key draws no other row. */
export function QuantityRow({
  draft,
  product,
  fields,
  nextId,
  onType,
  onNext,
}: QuantityRowProps): ReactElement {
  const { id, name, sku, quantity, onOrder } = product;
  const line = useStore(draft.state, () => draft.line(id));
  const [isFocused, setFocused] = useState(false);
  const widest = useWindowDimensions().width * LARGEST_SHARE_OF_WINDOW;
  const width = Math.min(FIELD_WIDTH * useTextScale(), widest);
  const typed = line?.typed ?? "";
  const change = line && changeOf(draft.kind, line, product);
  const hasMoved = draft.kind === "count" && change && line.stockThen !== quantity;
  const restingBorder = isFocused ? "border-ink" : "border-faint";

  function enlist(input: ComponentRef<typeof TextInput> | null): () => void {
    fields.set(id, input);
    return () => void fields.delete(id);
  }

  // Not `selectTextOnFocus`: in a browser it selects a moment later, when a digit may be in.
  function select(): void {
    setFocused(true);
    const input = fields.get(id);
    if (input) selectAll(input, typed.length);
  }

  // A browser reports no change when a digit is typed over itself, but a count starts anew then.
  function retype(key: string): void {
    if (key === draft.line(id)?.typed) onType(product, key);
  }

  return (
    <>
      <RowCard
        title={name}
        detail={dotted(
          sku,
          t("sheets.inStock", { count: quantity }),
          hasMoved && t("sheets.whenCounted", { count: line.stockThen }),
          onOrder > 0 && t("orders.onOrder", { count: onOrder }),
        )}
        control={
          <TextInput
            {...CARET}
            ref={enlist}
            aria-label={t("sheets.quantityOf", { name })}
            value={typed}
            inputMode="numeric"
            autoComplete="off"
            // An iOS number pad has no Return key; this gives it a toolbar with one.
            returnKeyType="next"
            // Next keeps the keyboard: a phone follows the first of these, and a browser the second.
            submitBehavior="submit"
            blurOnSubmit={false}
            onChangeText={(text) => onType(product, text)}
            onKeyPress={({ nativeEvent }) => retype(nativeEvent.key)}
            onSubmitEditing={() => onNext(nextId)}
            onFocus={select}
            onBlur={() => setFocused(false)}
            style={{ width }}
            className={`min-h-target rounded-control border px-1 py-0 text-center font-semibold text-[1rem] text-ink web:outline-none ${change?.problem ? "border-accent-deep" : restingBorder}`}
          />
        }
      />
      <RowProblem message={change?.problem} />
    </>
  );
}
