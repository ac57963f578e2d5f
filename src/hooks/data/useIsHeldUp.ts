import { useStore } from "zustand";

import { repository } from "@/src/services/repository";

/** Whether a long read or write is under way, for which every other must wait. */
export function useIsHeldUp(): boolean {
  return useStore(repository.isHeldUp);
}
