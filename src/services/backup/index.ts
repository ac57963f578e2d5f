import { writeAfterCopy } from "./safetyCopy";
import { importOnTrial } from "./trial";

/** For a change too sweeping for History to undo: a copy first, and the way back to it. */
export const backups = { writeAfterCopy, importOnTrial };
