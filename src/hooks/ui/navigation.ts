import { router, useNavigation, type Href } from "expo-router";
import { useEffect, useRef } from "react";
import { Keyboard } from "react-native";

import { inBackground } from "@/src/utils/logger";

/** `ready` is the reading of the screen's data, which is waited for only briefly. */
export type Destination = [href: Href, ready?: Promise<unknown>];

const LONGEST_WAIT_MS = 50;

/** Opens a screen over this one, once, however often it is tapped. */
export function useOpen(): (...to: Destination) => void {
  const navigation = useNavigation();
  const isOpening = useRef(false);
  useEffect(
    () =>
      navigation.addListener("focus", () => {
        isOpening.current = false;
      }),
    [navigation],
  );

  async function pushOnceReady(href: Href, ready: Promise<unknown>): Promise<void> {
    await Promise.race([ready, new Promise((timeUp) => setTimeout(timeUp, LONGEST_WAIT_MS))]);
    if (navigation.isFocused()) router.push(href);
  }

  return (href, ready) => {
    if (isOpening.current) return;
    isOpening.current = true;
    Keyboard.dismiss();
    if (ready) inBackground("task", pushOnceReady(href, ready));
    else router.push(href);
  };
}

/** Closes this screen, and never the one under it as well. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  useEffect(
    () =>
      navigation.addListener("removePrevented", () => {
        isLeaving.current = false;
      }),
    [navigation],
  );
  return () => {
    if (isLeaving.current || !navigation.isFocused()) return;
    isLeaving.current = true;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace("/");
  };
}
