import { createContext, use } from "react";

/** True inside a form or dialog whose write is under way. Its controls then take no input. */
export const Locked = createContext(false);

export function useLocked(): boolean {
  return use(Locked);
}
