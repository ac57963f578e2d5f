import { backups } from "@/src/services/backup";
import { insertCategory } from "@/src/services/repository/categories";
import { act } from "expo-router/testing-library";

import { isShown, launch, stockTools, wait } from "../support/app";

test("every screen follows a write after a copy, and the way back", async () => {
  await stockTools({});
  await launch();
  const { copy } = await act(() =>
    backups.writeAfterCopy("import", (sql) => insertCategory(sql, "Paint")),
  );
  await wait();
  expect(isShown("Paint")).toBe(true);
  await act(() => backups.restoreCopy(copy));
  await wait();
  expect([isShown("Paint"), isShown("Tools")]).toEqual([false, true]);
});
