import { Share } from "react-native";

import type { HandOffOutcome, TextMessage } from "@/src/types/handOff";

import { noApp } from "./links";

export function shareText({ subject, body }: TextMessage): Promise<HandOffOutcome> {
  // Android takes a mail's subject from `title`, and iOS from `subject`.
  return Share.share({ title: subject, message: body }, { subject }).then(
    ({ action }) => (action === Share.dismissedAction ? "cancelled" : "opened"),
    noApp,
  );
}
