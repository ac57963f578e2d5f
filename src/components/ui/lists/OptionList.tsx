import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { SearchField } from "@/src/components/ui/fields/SearchField";
import { AppText } from "@/src/components/ui/text/AppText";
import { Glyph } from "@/src/components/ui/text/Glyph";
import type { PagedRows } from "@/src/hooks/data/usePagedRows";
import { t } from "@/src/utils/i18n";

import { PagedList } from "./PagedList";

const LONGEST_WITHOUT_SEARCH = 8;

export interface Option {
  id: string;
  name: string;
  /** Tells options with one name apart. */
  company?: string | null;
}

interface OptionRowProps extends Omit<Option, "id"> {
  isChosen: boolean;
  onPress(): void;
}

function OptionRow({ name, company, isChosen, onPress }: OptionRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isChosen }}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 border-b border-edge py-2 active:bg-panel"
    >
      <AppText weight={isChosen ? "semibold" : "regular"} className="flex-1">
        {name}
        {company ? <AppText tone="quiet">{` · ${company}`}</AppText> : null}
      </AppText>
      {isChosen && <Glyph name="check" color="accent" />}
    </Pressable>
  );
}

export interface Choice {
  /** Null if the choice is none of the options. Left out, no choice has been made. */
  chosenId?: string | null;
  /** Offers, under this label, to choose none of the options. */
  noneLabel?: string;
  onChoose(option: Option | null): void;
}

interface OptionListProps extends Choice {
  list: PagedRows<Option>;
  isSearching: boolean;
  onSearch(search: string): void;
  emptyHint: string;
}

/** The inside of a picker dialog. */
export function OptionList({
  list,
  isSearching,
  onSearch,
  emptyHint,
  chosenId,
  noneLabel,
  onChoose,
}: OptionListProps): ReactElement {
  const isLong = (list.rows?.length ?? 0) > LONGEST_WITHOUT_SEARCH;
  const none =
    noneLabel === undefined || isSearching ? undefined : (
      <OptionRow name={noneLabel} isChosen={chosenId === null} onPress={() => onChoose(null)} />
    );
  return (
    <>
      {(isLong || isSearching) && <SearchField hint={t("common.search")} onSearch={onSearch} />}
      <PagedList
        inDialog
        list={list}
        header={none}
        empty={
          <AppText tone="quiet" className="py-3">
            {isSearching ? t("common.noMatches") : emptyHint}
          </AppText>
        }
        renderItem={({ item }) => (
          <OptionRow
            name={item.name}
            company={item.company}
            isChosen={item.id === chosenId}
            onPress={() => onChoose(item)}
          />
        )}
      />
    </>
  );
}
