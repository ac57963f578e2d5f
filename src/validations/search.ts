import { countCharacters } from "@/src/utils/characters";
import { t } from "@/src/utils/i18n";

const SEARCH_LIMIT = 200;

export function searchProblem(search: string): string | null {
  const over = countCharacters(search) - SEARCH_LIMIT;
  return over > 0 ? t("invalid.tooLong", { count: over, limit: SEARCH_LIMIT }) : null;
}
