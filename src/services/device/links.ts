import { canOpenURL, openURL } from "expo-linking";
import { Platform } from "react-native";

import type { HandOffOutcome, TextMessage } from "@/src/types/handOff";
import { logFailure } from "@/src/utils/logger";
import { dialledForm } from "@/src/utils/phone";

/** The outcome of a hand-off that the system turned down. */
export function noApp(error: unknown): HandOffOutcome {
  logFailure("handOff", error);
  return "noApp";
}

function openLink(url: string, onRejected = noApp): Promise<HandOffOutcome> {
  const open = (): Promise<HandOffOutcome> => openURL(url).then(() => "opened", onRejected);
  return canOpenURL(url).then((hasApp) => (hasApp ? open() : "noApp"), noApp);
}

export function openDialer(phone: string): Promise<HandOffOutcome> {
  // iOS asks before it dials, and rejects if the owner cancels.
  return openLink(`tel:${dialledForm(phone)}`, Platform.OS === "ios" ? () => "cancelled" : noApp);
}

export function openMail(address: string, message?: TextMessage): Promise<HandOffOutcome> {
  const url = `mailto:${address.split("@").map(encodeURIComponent).join("@")}`;
  if (!message) return openLink(url);
  const body = encodeURIComponent(message.body.replace(/\r?\n/g, "\r\n"));
  return openLink(`${url}?subject=${encodeURIComponent(message.subject)}&body=${body}`);
}
