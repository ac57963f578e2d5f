import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";

import { ArrivalShield, raiseTapShield } from "@/src/components/ui/screens/TapShield";
import { AppText } from "@/src/components/ui/text/AppText";
import { useTapWrite } from "@/src/hooks/data/useWrite";
import { useBarClearance } from "@/src/hooks/ui/useBarClearance";
import { useChrome } from "@/src/stores/chrome";
import { expireToast, takeUndo, useToasts } from "@/src/stores/toast";
import { t } from "@/src/utils/i18n";

const NOTICE_MS = 3500;
const UNDO_MS = 10_000;

export function OutcomeBar(): ReactElement | null {
  const { notice, undoables } = useToasts();
  const bottom = useBarClearance(useChrome((chrome) => chrome.addAction !== null));
  const undo = useTapWrite(takeUndo);
  const shown = notice ?? undoables[undoables.length - 1];

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(expireToast, "undo" in shown ? UNDO_MS : NOTICE_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    // A plain notice lets taps through to what it covers.
    <View
      pointerEvents={notice ? "none" : "box-none"}
      className="absolute inset-x-3 items-center"
      style={{ bottom }}
    >
      <View
        role="status"
        className="min-h-12 w-full max-w-[472px] flex-row items-end rounded-control bg-ink pl-4"
      >
        <AppText tone="inverse" className="my-3 flex-1 self-center pr-4">
          {shown.message}
        </AppText>
        {"undo" in shown && (
          <ArrivalShield>
            <Pressable
              role="button"
              onPress={() => {
                raiseTapShield();
                undo(shown);
              }}
              className="min-h-12 justify-center px-4 active:opacity-60"
            >
              <AppText tone="inverse" weight="semibold">
                {t("common.undo")}
              </AppText>
            </Pressable>
          </ArrivalShield>
        )}
      </View>
    </View>
  );
}
