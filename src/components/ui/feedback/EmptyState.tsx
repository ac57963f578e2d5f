import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppButton } from "@/src/components/ui/buttons/AppButton";
import { AppText } from "@/src/components/ui/text/AppText";
import { Glyph, type GlyphName } from "@/src/components/ui/text/Glyph";
import { faultOf } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";

interface EmptyStateProps {
  glyph: GlyphName;
  title: string;
  hint?: string;
  action?: { label: string; onPress(): void };
  /** Quieter ways on, under the action. */
  children?: ReactNode;
}

export function EmptyState({
  glyph,
  title,
  hint,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <Glyph name={glyph} size={60} color="faint" />
      <AppText
        role="heading"
        aria-level={1}
        size="strong"
        weight="semibold"
        className="max-w-full text-center"
      >
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText tone="quiet" className="max-w-full text-center">
          {hint}
        </AppText>
      )}
      {action && (
        <View className="mt-3 min-w-[220px] max-w-full gap-2">
          <AppButton {...action} />
          {children}
        </View>
      )}
    </View>
  );
}

export function NoMatches(): ReactElement {
  return (
    <EmptyState glyph="magnify" title={t("common.noMatches")} hint={t("common.noMatchesHint")} />
  );
}

export function StorageProblem({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactElement {
  const fault = faultOf(error);
  return (
    <EmptyState
      glyph="alert-circle-outline"
      title={t(`storage.${fault}.title`)}
      hint={t(`storage.${fault}.hint`)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
