import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import { AboveKeyboard } from "@/src/components/ui/screens/keyboard";
import { raiseTapShield } from "@/src/components/ui/screens/TapShield";
import { AppText } from "@/src/components/ui/text/AppText";
import { useDialogFocus } from "@/src/hooks/ui/useDialogFocus";
import { Locked } from "@/src/hooks/ui/useLocked";
import { useChrome } from "@/src/stores/chrome";
import { radii } from "@/src/theme/tokens";

const WIDEST = 440;

interface AppDialogProps {
  title: string;
  /** A tap beside the dialog leaves it open, so that typed text is not lost by a slip. */
  holdsInput?: boolean;
  /** Its write is under way, so it can be neither edited nor closed. */
  isBusy?: boolean;
  onDismiss(): void;
  /** Drawn in a portal. Keep an input's state in a child, or its cursor lags behind the typing. */
  children: ReactNode;
}

function countDialog(change: 1 | -1): void {
  raiseTapShield();
  useChrome.setState(({ openDialogs }) => ({ openDialogs: openDialogs + change }));
}

function DialogCard({
  title,
  holdsInput,
  isBusy = false,
  onDismiss,
  children,
}: AppDialogProps): ReactElement {
  const dismiss = (): void => (isBusy ? undefined : onDismiss());
  const { width } = useWindowDimensions();
  const card = useDialogFocus(dismiss);
  return (
    <View className="absolute inset-0">
      <AboveKeyboard>
        <Dialog
          visible
          dismissable={!holdsInput}
          dismissableBackButton
          onDismiss={dismiss}
          style={[styles.dialog, { width: Math.min(width - 32, WIDEST) }]}
        >
          <View
            ref={card}
            role="dialog"
            aria-modal
            aria-label={title}
            tabIndex={-1}
            className="shrink gap-3 px-5 pb-5 web:outline-none"
          >
            <AppText role="heading" size="heading" weight="semibold" numberOfLines={3}>
              {title}
            </AppText>
            <Locked value={isBusy}>{children}</Locked>
          </View>
        </Dialog>
      </AboveKeyboard>
    </View>
  );
}

/** Open for as long as it is mounted. */
export function AppDialog(props: AppDialogProps): ReactElement {
  useLayoutEffect(() => {
    countDialog(1);
    return () => countDialog(-1);
  }, []);
  return (
    <Portal>
      <DialogCard {...props} />
    </Portal>
  );
}

/** The part of a dialog that scrolls when the keyboard or large text leaves too little room. */
export function DialogBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      // Its text may have no control, and a keyboard must be able to scroll it.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3"
    >
      {children}
    </ScrollView>
  );
}

export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    // Not a smaller percentage: on iOS, Paper would take it of the dialog's own height.
    maxHeight: "100%",
    flexShrink: 1,
    marginHorizontal: 0,
    marginVertical: 16,
    borderRadius: radii.dialog,
  },
});
