import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Problem } from "@/src/components/ui/feedback/Problem";
import { AppText } from "@/src/components/ui/text/AppText";
import { Glyph } from "@/src/components/ui/text/Glyph";
import type { NoteDraft } from "@/src/hooks/data/notes";
import { useToday } from "@/src/hooks/ui/useToday";
import type { NoteField } from "@/src/types/note";
import { countCharacters } from "@/src/utils/characters";
import { formatMoment } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";
import { fieldProblem, NOTE_LIMITS, withTitleInBody } from "@/src/validations/note";

import { TextButton } from "./TextButton";

const NEAR_LIMIT = 0.9;

interface DraftProps {
  draft: NoteDraft;
}

export function SaveStatus({ draft }: DraftProps): ReactElement | null {
  const status = useStore(draft.state, (state) => state.status);
  if (status === "blank" || status === "emptied") return null;
  return (
    <View className="shrink flex-row items-center gap-1 px-1">
      {status === "saved" && <Glyph name="check" size={16} color="quiet" />}
      <AppText
        size="caption"
        tone={status === "saved" || status === "saving" ? "quiet" : "danger"}
        className="shrink"
      >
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
  const isEmptied = useStore(draft.state, (state) => state.status === "emptied");
  const today = useToday();
  const when =
    updatedAt && formatMoment(updatedAt, today).replace(/^\D/, (initial) => initial.toLowerCase());
  const edited = when ? t("notes.edited", { when }) : t("notes.new");
  // The line is there from the start, so that the first save does not shift the text.
  return (
    <AppText size="caption" tone="quiet">
      {isEmptied ? t("notes.emptied") : edited}
    </AppText>
  );
}

export function FieldLimit({
  draft,
  field,
}: DraftProps & { field: NoteField }): ReactElement | null {
  const limit = NOTE_LIMITS[field];
  const problem = useStore(draft.state, ({ status, shown }) =>
    status === "unfit" ? fieldProblem(field, shown[field]) : null,
  );
  const length = useStore(draft.state, ({ shown }) => {
    const count = countCharacters(shown[field]);
    return count >= limit * NEAR_LIMIT ? count : null;
  });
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

export function MoveTitle({ draft }: DraftProps): ReactElement | null {
  const unfit = useStore(draft.state, ({ status, shown }) => (status === "unfit" ? shown : null));
  const moved = unfit && withTitleInBody(unfit);
  if (!moved) return null;
  return (
    <View className="-mx-3 items-start">
      <TextButton
        glyph="arrow-down"
        label={t("notes.moveTitle")}
        onPress={() => draft.rewrite(moved)}
      />
    </View>
  );
}
