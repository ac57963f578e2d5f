import { canOpenURL, openURL } from "expo-linking";

import { logFailure } from "@/src/utils/logger";

/** Resolves to whether an app took the link. */
async function handOff(url: string): Promise<boolean> {
  try {
    if (!(await canOpenURL(url))) return false;
    await openURL(url);
    return true;
  } catch (error) {
    logFailure("handOff", error);
    return false;
  }
}

export function openDialer(phone: string): Promise<boolean> {
  const isInternational = /^\D*\+/.test(phone);
  // In "+44 (0)20…" the bracketed zero is only dialled without the country code.
  const dialled = isInternational ? phone.replace("(0)", "") : phone;
  return handOff(`tel:${isInternational ? "+" : ""}${dialled.replace(/\D/g, "")}`);
}

export function openMail(address: string): Promise<boolean> {
  return handOff(`mailto:${address.split("@").map(encodeURIComponent).join("@")}`);
}
