import { useEffect } from "react";

import { startCare } from "@/src/services/backup/care";
import { clearOldExports } from "@/src/services/device/exportFile";
import { requestLastingStorage } from "@/src/services/device/lastingStorage";
import { repository } from "@/src/services/repository";
import { withdrawUndo } from "@/src/stores/toast";
import { inBackground } from "@/src/utils/logger";

import { useNoteExpiry } from "./deletedNotes";

export { prepareScratch } from "@/src/services/device/scratch";

/** Housekeeping once a launch. If it fails, the next launch tries again. */
export function useLaunchChores(): void {
  useEffect(() => {
    inBackground("file", clearOldExports());
    inBackground("storage", requestLastingStorage());
  }, []);
  useNoteExpiry();
  useEffect(() => startCare(), []);
  // An Undo belongs to the shop in which it was offered.
  useEffect(() => repository.onCommit((change) => change === "file" && withdrawUndo()), []);
}
