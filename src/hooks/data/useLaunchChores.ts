import { useEffect } from "react";

import { clearOldExports } from "@/src/services/device/exportFile";
import { requestLastingStorage } from "@/src/services/device/lastingStorage";
import { inBackground } from "@/src/utils/logger";

/** Housekeeping once a launch. If it fails, the next launch tries again. */
export function useLaunchChores(): void {
  useEffect(() => {
    inBackground("file", clearOldExports());
    inBackground("storage", requestLastingStorage());
  }, []);
}
