import type { ReactElement } from "react";

import { CategoryForm } from "@/src/components/stock/CategoryForm";

export default function NewCategory(): ReactElement {
  return <CategoryForm />;
}
