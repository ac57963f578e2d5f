import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";

import { AppText } from "@/src/components/ui/text/AppText";
import { useBarClearance } from "@/src/hooks/ui/useBarClearance";
import { expireToast, undoLatest, useToasts } from "@/src/stores/toast";
import { t } from "@/src/utils/i18n";

const NOTICE_MS = 3500;
const UNDO_MS = 10_000;

export function OutcomeBar(): ReactElement | null {
  const { notice, undoables } = useToasts();
  const bottom = useBarClearance();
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
        className="min-h-12 w-full max-w-[472px] flex-row items-center rounded-control bg-ink pl-4"
      >
        <AppText tone="inverse" className="flex-1 py-3 pr-4">
          {shown.message}
        </AppText>
        {!notice && (
          <Pressable
            role="button"
            onPress={undoLatest}
            className="justify-center self-stretch px-4 active:opacity-60"
          >
            <AppText tone="inverse" weight="semibold">
              {t("common.undo")}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}
