import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { GlyphButton } from "@/src/components/ui/buttons/GlyphButton";
import { raiseTapShield } from "@/src/components/ui/screens/TapShield";
import { AppText } from "@/src/components/ui/text/AppText";
import { useReminder } from "@/src/hooks/data/backups";
import { useOpen } from "@/src/hooks/ui/navigation";
import { t } from "@/src/utils/i18n";

export function BackupReminder(): ReactElement | null {
  const { isDue, dismiss } = useReminder();
  const open = useOpen();
  if (!isDue) return null;
  function putOff(): void {
    // A row moves up under the finger.
    raiseTapShield();
    dismiss();
  }
  return (
    <View className="mb-2 flex-row items-center rounded-control bg-panel">
      <Pressable
        role="button"
        onPress={() => open("/backup")}
        className="min-h-target flex-1 justify-center py-1 pl-4 active:opacity-60"
      >
        <AppText size="caption" tone="quiet">
          {t("backup.reminder.fact")}{" "}
          <AppText size="caption" weight="semibold">
            {t("backup.reminder.offer")}
          </AppText>
        </AppText>
      </Pressable>
      <GlyphButton
        glyph="close"
        color="quiet"
        label={t("backup.reminder.dismiss")}
        onPress={putOff}
      />
    </View>
  );
}
