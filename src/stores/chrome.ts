import { create } from "zustand";

export interface AddAction {
  label: string;
  onPress(): void;
}

interface Chrome {
  /** What "+" does on the screen in front. */
  addAction: AddAction | null;
  openDialogs: number;
}

/** What screens tell the parts that are drawn around and over them. */
export const useChrome = create<Chrome>(() => ({ addAction: null, openDialogs: 0 }));
