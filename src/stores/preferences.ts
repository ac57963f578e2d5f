import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { ProductSort } from "@/src/types/product";
import { inBackground, logFailure } from "@/src/utils/logger";

export type ChartMeasure = "value" | "units";

interface Preferences {
  productSort: ProductSort;
  chartMeasure: ChartMeasure;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ productSort: "name", chartMeasure: "value" }), {
    name: "view-preferences",
    storage: createJSONStorage(() => ({
      ...AsyncStorage,
      // Nothing waits for this write, so its failure is caught here.
      setItem: async (key, value) => inBackground("preferences", AsyncStorage.setItem(key, value)),
    })),
    onRehydrateStorage: () => (_, error) => error && logFailure("preferences", error),
  }),
);
