import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ReviewScreen } from "@/src/components/sheets/ReviewScreen";
import { Loaded } from "@/src/components/ui/screens/Loaded";
import { useSheetReview } from "@/src/hooks/data/sheets";
import { t } from "@/src/utils/i18n";

export default function ReviewSheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useSheetReview(id)} missing={t("missing.page")}>
      {(review) => <ReviewScreen review={review} />}
    </Loaded>
  );
}
