// The daily copy's second home, in a folder that an Android owner has picked.
import { Mutex } from "async-mutex";

import type { CopyFolder } from "@/src/types/backup";
import { inBackground, logFailure } from "@/src/utils/logger";

import { pickFolder, putInFolder, removeFromFolder } from "../device/copyFolder";

import { readRecord, updateRecord } from "./records";
import { fileName } from "./save";
import { DAILY_COPIES, fileOfCopy, newestCopy } from "./shelf";

const queue = new Mutex();

async function sendNewestCopy(): Promise<void> {
  const { folder, savedAt } = await readRecord();
  const copy = folder && (await newestCopy("daily"));
  if (!copy || folder.files[0]?.copyId === copy.id) return;
  try {
    const name = fileName("backup", copy.madeAt);
    const uri = await putInFolder(folder.uri, name, await fileOfCopy(copy));
    const files = [{ copyId: copy.id, uri }, ...folder.files];
    for (const old of files.splice(DAILY_COPIES)) inBackground("file", removeFromFolder(old.uri));
    await updateRecord({
      folder: { ...folder, files, isFailing: false },
      savedAt: savedAt !== null && savedAt > copy.madeAt ? savedAt : copy.madeAt,
    });
  } catch (error) {
    logFailure("file", error);
    await updateRecord({ folder: { ...folder, isFailing: true } });
  }
}

/** Puts the newest daily copy there, unless it is there already. */
export function fillFolder(): Promise<void> {
  return queue.runExclusive(sendNewestCopy);
}

function setFolder(folder: CopyFolder | null): Promise<void> {
  return queue.runExclusive(() => updateRecord({ folder }).then(sendNewestCopy));
}

export async function chooseFolder(): Promise<void> {
  const picked = await pickFolder();
  if (picked) await setFolder({ ...picked, files: [], isFailing: false });
}

/** The files that are there stay. */
export function forgetFolder(): Promise<void> {
  return setFolder(null);
}
