import { openDialer, openMail } from "@/src/services/device/links";
import { shareText } from "@/src/services/device/shareText";
import { showToast } from "@/src/stores/toast";
import type { HandOffOutcome, TextMessage } from "@/src/types/handOff";
import { t } from "@/src/utils/i18n";

import { useWrite, type Write } from "./useWrite";

type HandOff<Input> = Write<Input, HandOffOutcome>;

/** One at a time. Where no other app opens, a toast says what happened instead. */
export function useHandOff<Input>(
  handOff: (input: Input) => Promise<HandOffOutcome>,
): HandOff<Input> {
  return useWrite(handOff, (outcome) => {
    if (outcome === "copied" || outcome === "noApp") showToast(t(`handOff.${outcome}`));
  });
}

export function useDialer(): HandOff<string> {
  return useHandOff(openDialer);
}

export function useMail(): HandOff<string> {
  return useHandOff(openMail);
}

export function useTextShare(): HandOff<TextMessage> {
  return useHandOff(shareText);
}
