import type { HandOffOutcome, TextMessage } from "@/src/types/handOff";

import { noApp } from "./links";

export async function shareText({ subject, body }: TextMessage): Promise<HandOffOutcome> {
  try {
    if (navigator.share) {
      await navigator.share({ title: subject, text: body });
      return "opened";
    }
    await navigator.clipboard.writeText(body);
    return "copied";
  } catch (error) {
    return (error as Error).name === "AbortError" ? "cancelled" : noApp(error);
  }
}
