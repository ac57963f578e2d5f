import { restoreCopy } from "./restore";
import { writeAfterCopy } from "./safetyCopy";

/** For a change too sweeping for History to undo: a copy first, and the way back to it. */
export const backups = { writeAfterCopy, restoreCopy };
