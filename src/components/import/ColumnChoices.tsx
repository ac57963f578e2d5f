import type { ReactElement } from "react";

import { PickerField } from "@/src/components/ui/fields/PickerField";
import type { Option } from "@/src/components/ui/lists/OptionList";
import { Heading } from "@/src/components/ui/text/Heading";
import type {
  FieldColumns,
  FileColumn,
  FileTable,
  ImportField,
  ImportPlan,
} from "@/src/types/import";
import { columnLetters } from "@/src/utils/columnLetters";
import { t } from "@/src/utils/i18n";
import { excerpt } from "@/src/utils/importChecks";
import { IMPORT_FIELDS } from "@/src/utils/importFields";

import { OptionsDialog } from "./OptionsDialog";

function optionOf({ index, title, samples: [sample = ""] }: FileColumn): Option {
  const name = excerpt(title) || t("import.column", { letters: columnLetters(index) });
  return { id: String(index), name, company: excerpt(sample) };
}

interface ColumnChoicesProps extends Pick<ImportPlan, "undecided"> {
  all: FileColumn[];
  taken: FieldColumns;
  onChoose(columns: FieldColumns): void;
}

function ColumnChoice({
  field,
  all,
  taken,
  undecided,
  onChoose,
}: ColumnChoicesProps & { field: ImportField }): ReactElement {
  const label = t(`import.fields.${field}`);
  const [chosen] = all.filter(({ index }) => index === taken[field]).map(optionOf);
  const fitting = all.filter(({ index }) => undecided[field]?.includes(index));
  const isOpen = taken[field] === undefined;
  function choose(option: Option | null): void {
    const column = option && Number(option.id);
    // A column serves one field, so the field that had it is left out.
    const others = Object.entries(taken).map(([other, its]) => [
      other,
      its === column ? null : its,
    ]);
    onChoose({ ...Object.fromEntries(others), [field]: column });
  }
  return (
    <PickerField
      isInline
      label={label}
      detail={chosen?.company ?? ""}
      chosen={chosen?.name ?? t(isOpen ? "import.choose" : "import.leftOut")}
      problem={
        undecided[field] && !chosen
          ? t(fitting.length > 0 ? "import.severalFit" : "import.noneFits")
          : undefined
      }
    >
      {(close) => (
        <OptionsDialog
          title={label}
          options={[...new Set([...fitting, ...all])].map(optionOf)}
          chosenId={isOpen ? undefined : (chosen?.id ?? null)}
          noneLabel={t("import.leaveOut")}
          onChoose={choose}
          onClose={close}
        />
      )}
    </PickerField>
  );
}

export function ColumnChoices(props: ColumnChoicesProps): ReactElement {
  return (
    <>
      <Heading>{t("import.columns")}</Heading>
      {IMPORT_FIELDS.map((field) => (
        <ColumnChoice key={field} field={field} {...props} />
      ))}
    </>
  );
}

export function SheetChoice({
  table: { sheets, sheet },
  onChoose,
}: {
  table: FileTable;
  onChoose(sheet: number): void;
}): ReactElement {
  const label = t("import.sheet");
  return (
    <PickerField isInline label={label} chosen={sheets[sheet] ?? ""}>
      {(close) => (
        <OptionsDialog
          title={label}
          options={sheets.map((name, place) => ({ id: String(place), name }))}
          chosenId={String(sheet)}
          onChoose={(option) => onChoose(Number(option?.id))}
          onClose={close}
        />
      )}
    </PickerField>
  );
}
