import { router, useFocusEffect, useNavigation, type Href } from "expo-router";
import { createContext, use, useCallback, useEffect, useRef } from "react";
import { Keyboard } from "react-native";

/** The path under which the current tab has its own product screens. */
export const TabPath = createContext<"" | "/report" | "/contacts">("");

/** Opens a screen over this one, once, however often it is tapped. */
export function useOpen(): (href: Href) => void {
  const isOpening = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isOpening.current = false;
    }, []),
  );
  return useCallback((href) => {
    if (isOpening.current) return;
    isOpening.current = true;
    Keyboard.dismiss();
    router.push(href);
  }, []);
}

/** Opens a product, or a category's products, on the stack of the current tab. */
export function useOpenInTab(screen: "product" | "category"): (id: string) => void {
  const open = useOpen();
  const tabPath = use(TabPath);
  return useCallback((id) => open(`${tabPath}/${screen}/${id}` as Href), [open, tabPath, screen]);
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
  return useCallback(() => {
    if (isLeaving.current || !navigation.isFocused()) return;
    isLeaving.current = true;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace("/");
  }, [navigation]);
}
