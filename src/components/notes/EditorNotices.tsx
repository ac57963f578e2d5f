import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Problem } from "@/src/components/ui/feedback/Problem";
import { AppText } from "@/src/components/ui/text/AppText";
import { Glyph } from "@/src/components/ui/text/Glyph";
import type { NoteDraft } from "@/src/hooks/data/useNoteDraft";
import { useToday } from "@/src/hooks/ui/useToday";
import type { NoteField } from "@/src/types/note";
import { formatMoment } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";
import { NOTE_LIMITS } from "@/src/validations/note";

const NEAR_LIMIT = 0.9;

interface DraftProps {
  draft: NoteDraft;
}

export function SaveStatus({ draft }: DraftProps): ReactElement | null {
  const status = useStore(draft.state, (state) => state.status);
  if (status === "blank") return null;
  return (
    <View className="flex-row items-center gap-1 px-2">
      {status === "saved" && <Glyph name="check" size={16} color="quiet" />}
      <AppText size="caption" tone={status === "saved" || status === "saving" ? "quiet" : "danger"}>
        {t(`notes.status.${status}`)}
      </AppText>
    </View>
  );
}

export function SaveFailure({ draft }: DraftProps): ReactElement {
  return <Problem message={useStore(draft.state, (state) => state.failure)} />;
}

export function EditedLine({ draft }: DraftProps): ReactElement {
  const updatedAt = useStore(draft.state, (state) => state.updatedAt);
  const today = useToday();
  const when =
    updatedAt && formatMoment(updatedAt, today).replace(/^\D/, (initial) => initial.toLowerCase());
  // The line is there from the start, so that the first save does not shift the text.
  return (
    <AppText size="caption" tone="quiet">
      {when ? t("notes.edited", { when }) : t("notes.new")}
    </AppText>
  );
}

export function FieldLimit({
  draft,
  field,
}: DraftProps & { field: NoteField }): ReactElement | null {
  const limit = NOTE_LIMITS[field];
  const problem = useStore(draft.state, (state) => state[field].problem);
  const length = useStore(draft.state, (state) =>
    state[field].length >= limit * NEAR_LIMIT ? state[field].length : null,
  );
  if (problem === null && length === null) return null;
  return (
    <View className="py-1">
      {problem ? (
        <Problem message={t("notes.notSaved", { problem })} />
      ) : (
        <AppText figures size="caption" tone="quiet" className="text-right">
          {t("notes.counter", { length, limit })}
        </AppText>
      )}
    </View>
  );
}
