import { create } from "zustand";

export interface SavedRecord {
  id: string;
  kind?: string;
}

/** By entity, the record that its list has yet to bring into view. */
export const useJustSaved = create<Record<string, SavedRecord | undefined>>(() => ({}));

export function markSaved(entity: string, record: SavedRecord | undefined): void {
  useJustSaved.setState({ [entity]: record });
}
