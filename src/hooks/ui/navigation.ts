import { router, useNavigation, type Href } from "expo-router";
import { useEffect, useRef } from "react";
import { Keyboard } from "react-native";

import { inBackground } from "@/src/utils/logger";

export type Destination = [href: Href, ready?: Promise<unknown>];

const LONGEST_WAIT_MS = 50;

/** `ready` is the reading of the next screen's data, which is waited for only briefly. */
export function onceReady(ready: Promise<unknown> | undefined, go: () => void): void {
  if (!ready) return go();
  const timeUp = new Promise((done) => setTimeout(done, LONGEST_WAIT_MS));
  inBackground("task", Promise.race([ready, timeUp]).then(go));
}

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
  return (href, ready) => {
    if (isOpening.current) return;
    isOpening.current = true;
    Keyboard.dismiss();
    onceReady(ready, () => navigation.isFocused() && router.push(href));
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
