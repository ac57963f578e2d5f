import type { EntrySummary, MovementKind } from "@/src/types/ledger";
import type { Movement } from "@/src/types/product";

import { t } from "./i18n";
import { dotted, isolated, shortName } from "./lines";
import { formatChange, groupDigits } from "./money";

const ONE_WAY: MovementKind[] = ["sold", "received", "damaged"];

/** "Sold", "Sold, Counted" or "Undo of a sale". */
export function describeKinds(kinds: MovementKind[], undoDepth: number): string {
  if (undoDepth === 0) return kinds.map((kind) => t(`kinds.${kind}`)).join(", ");
  const action = t(`entries.actions.${kinds[kinds.length - 1] as MovementKind}`);
  return t(undoDepth % 2 === 1 ? "entries.undoOf" : "entries.redoOf", { action });
}

/** "Received from Exotic Liquids". */
export function describeEntry({ kinds, undoDepth, units, contactName }: EntrySummary): string {
  const action = describeKinds(kinds, undoDepth);
  if (contactName === null) return action;
  const cameIn = undoDepth % 2 === 0 ? units > 0 : units < 0;
  return t(cameIn ? "entries.from" : "entries.to", { action, name: isolated(contactName) });
}

/** "+7", or "+7 −7" for an entry that went both ways. */
export function describeUnits({ units, unitsAdded }: EntrySummary): string {
  return [unitsAdded, units - unitsAdded]
    .filter(Boolean)
    .map((change) => formatChange(change))
    .join(" ");
}

/** "Sold 1 Chang · 16 left". A kind that can go either way has its sign. */
export function describeMovement(
  name: string,
  { kind, delta, quantityAfter }: Pick<Movement, "kind" | "delta" | "quantityAfter">,
): string {
  const units = ONE_WAY.includes(kind) ? groupDigits(Math.abs(delta)) : formatChange(delta);
  return dotted(
    t("movements.done", { kind: t(`kinds.${kind}`), units, name: isolated(shortName(name)) }),
    t("movements.left", { quantity: quantityAfter }),
  );
}
