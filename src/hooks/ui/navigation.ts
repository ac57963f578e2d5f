import { router, useNavigation, type Href } from "expo-router";
import { useEffect, useRef } from "react";
import { Keyboard } from "react-native";

/** Opens a screen over this one, once, however often it is tapped. */
export function useOpen(): (href: Href) => void {
  const navigation = useNavigation();
  const isOpening = useRef(false);
  useEffect(
    () =>
      navigation.addListener("focus", () => {
        isOpening.current = false;
      }),
    [navigation],
  );
  return (href) => {
    if (isOpening.current) return;
    isOpening.current = true;
    Keyboard.dismiss();
    router.push(href);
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
