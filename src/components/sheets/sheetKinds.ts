import type { ComponentType } from "react";

import type { GlyphName } from "@/src/components/ui/text/Glyph";
import type { DraftProps } from "@/src/hooks/data/sheets";
import type { ContactKind } from "@/src/types/contact";
import type { SheetKind, SheetReview } from "@/src/types/sheet";
import { t } from "@/src/utils/i18n";

import { DeliveryHeader, NewProductButton } from "./DeliveryParts";
import { CategoryField, CustomerField, SupplierField } from "./HeadFields";

export type ReviewCard = "products" | "units" | "value" | "counted" | "differ" | "difference";
type Part = ComponentType<DraftProps>;

interface KindParts {
  glyph: GlyphName;
  /** A supplier's products come first. */
  contactKind?: ContactKind;
  /** Above the search box, in the screen's header, and at the top of the list. */
  Picker?: Part;
  Action?: Part;
  ListHeader?: Part;
  cards: ReviewCard[];
  noteOn?(review: SheetReview): string | null;
}

/** A delivery that names neither an order nor a supplier is set against no order. */
function unbookedNote({ head, lines }: SheetReview): string | null {
  const count = lines.filter(({ onOrder }) => onOrder > 0).length;
  return head.orderId || head.contact || count === 0 ? null : t("sheets.receive.note", { count });
}

/** What each kind adds to the one sheet. */
export const KINDS: Record<SheetKind, KindParts> = {
  sell: {
    glyph: "tag-outline",
    contactKind: "customer",
    Picker: CustomerField,
    cards: ["products", "units", "value"],
  },
  receive: {
    glyph: "truck-outline",
    contactKind: "supplier",
    Picker: SupplierField,
    Action: NewProductButton,
    ListHeader: DeliveryHeader,
    cards: ["products", "units", "value"],
    noteOn: unbookedNote,
  },
  count: {
    glyph: "clipboard-check-outline",
    Picker: CategoryField,
    cards: ["counted", "differ", "difference"],
    noteOn: () => t("sheets.count.note"),
  },
  order: {
    glyph: "cart-outline",
    contactKind: "supplier",
    cards: ["products", "units"],
    noteOn: () => t("sheets.order.note"),
  },
};
