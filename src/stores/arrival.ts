import { create } from "zustand";

import type { SheetProduct } from "@/src/types/sheet";

interface Arrival {
  product: SheetProduct;
  units: number;
}

/** A product that a delivery has just added, until the open Receive sheet shows its units. */
export const useArrival = create<{ arrival: Arrival | null }>(() => ({ arrival: null }));

export function setArrival(arrival: Arrival | null): void {
  useArrival.setState({ arrival });
}
