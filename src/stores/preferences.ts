import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { ProductSort } from "@/src/types/product";

export type ChartMeasure = "value" | "units";

interface Preferences {
  productSort: ProductSort;
  chartMeasure: ChartMeasure;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ productSort: "name", chartMeasure: "value" }), {
    name: "view-preferences",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
