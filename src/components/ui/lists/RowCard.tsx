import type { ReactElement, ReactNode } from "react";
import { Pressable, View, type PressableProps } from "react-native";

import { AppText, type AppTextProps } from "@/src/components/ui/text/AppText";
import { Glyph, type GlyphName } from "@/src/components/ui/text/Glyph";
import { useTextColumn } from "@/src/hooks/ui/useTextColumn";
import { dotted } from "@/src/utils/lines";

interface RowTextProps {
  title: string;
  pills?: ReactNode;
  detail?: string;
  /** The large figure at the right, and the quiet one under it. */
  figure?: string;
  figureTone?: AppTextProps["tone"];
  value?: string;
}

interface RowCardProps extends RowTextProps, Omit<PressableProps, "children"> {
  glyph?: GlyphName;
  /** A control of its own at the row's end, in place of the chevron. */
  control?: ReactNode;
}

const CARD = "mb-2 rounded-control border border-edge";
const ROW = "min-h-[68px] flex-row items-center gap-1 py-2.5 pl-4";

function RowText({ title, pills, detail, figure, figureTone, value }: RowTextProps): ReactElement {
  const column = useTextColumn(112);
  return (
    // Long figures drop to a line of their own rather than squeezing the name.
    <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2">
      <View className="gap-0.5" style={column}>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText size="strong" weight="semibold" className="shrink">
            {title}
          </AppText>
          {pills}
        </View>
        {detail ? (
          <AppText size="caption" tone="quiet">
            {detail}
          </AppText>
        ) : null}
      </View>
      {figure !== undefined && (
        <View className="shrink items-end">
          <AppText figures size="heading" weight="bold" tone={figureTone}>
            {figure}
          </AppText>
          {value !== undefined && (
            <AppText figures size="caption" tone="quiet" className="max-w-full">
              {value}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

/** Without `onPress`, the row only shows its text. */
export function RowCard(props: RowCardProps): ReactElement {
  const { title, pills, detail, figure, figureTone, value, glyph, control, ...pressable } = props;
  const look = `${ROW} ${control ? "flex-1 rounded-control" : CARD}`;
  const text = <RowText {...{ title, pills, detail, figure, figureTone, value }} />;
  const row = pressable.onPress ? (
    <Pressable
      role="button"
      // An icon is a character, which would otherwise start the name.
      aria-label={glyph && dotted(title, detail)}
      className={`${look} pr-2 active:bg-panel`}
      {...pressable}
    >
      {glyph && (
        <View className="pr-2">
          <Glyph name={glyph} />
        </View>
      )}
      {text}
      {!control && <Glyph name="chevron-right" color="quiet" />}
    </Pressable>
  ) : (
    <View accessible className={`${look} ${control ? "pr-2" : "pr-4"}`}>
      {text}
    </View>
  );
  return control ? (
    <View className={`${CARD} flex-row items-center pr-2`}>
      {row}
      {control}
    </View>
  ) : (
    row
  );
}
