// The ways on from a damaged file. None of them needs the shop's connection.
import type { KeptCopy, Salvage } from "@/src/types/backup";
import type { ExportOutcome } from "@/src/types/export";
import { bytesOf } from "@/src/utils/bytes";
import { Refusal } from "@/src/utils/errors";
import { t } from "@/src/utils/i18n";
import { logFailure } from "@/src/utils/logger";

import type { Connection } from "../database/connection";
import { prepareFile } from "../database/prepare";
import { openScratch } from "../device/scratch";
import { connectToShop } from "../device/shopDatabase";
import { deleteShopFile, removeFile, shopFile, type StoredFile } from "../device/storedFiles";
import { repository } from "../repository";
import { timestamp } from "../repository/rows";
import { salvageStock } from "../repository/salvage";

import type { Candidate } from "./candidate";
import { DAMAGE_MARK } from "./keeper";
import { handOver } from "./save";
import { fileOfCopy, listCopies, newestCopy, shelve } from "./shelf";
import { using } from "./snapshot";

async function setAside(): Promise<void> {
  const file = await shopFile();
  if (file.size === 0) return;
  try {
    const changedAt = file.lastModified ?? 0;
    await shelve(file, { reason: "damaged", madeAt: timestamp(), changedAt, summary: null });
  } catch (error) {
    logFailure("file", error);
    throw new Refusal("noRoom", t("recovery.noRoom"));
  }
}

function replaceDamagedFile(fill: (connection: Connection) => Promise<void>): Promise<void> {
  return repository.swapFile(async () => {
    await setAside();
    // SQLite will not write over a file that it cannot read.
    await deleteShopFile();
    const connection = await connectToShop();
    await fill(connection).finally(() => connection.closeAsync());
    await removeFile(DAMAGE_MARK);
  });
}

export function recoverFrom(candidate: Candidate): Promise<void> {
  return replaceDamagedFile(candidate.copyInto);
}

export function startEmpty(): Promise<void> {
  return replaceDamagedFile(prepareFile);
}

/** A recovery that was cut short has set it aside already. */
async function damagedFile(): Promise<StoredFile> {
  const file = await shopFile();
  const aside = file.size === 0 && (await newestCopy("damaged"));
  return aside ? fileOfCopy(aside) : file;
}

/** Hands over, byte for byte, the file that was set aside or else the one that will not open. */
export async function saveDamagedFile(aside: KeptCopy | null): Promise<ExportOutcome> {
  const file = await (aside ? fileOfCopy(aside) : damagedFile());
  return handOver(await bytesOf(file), "damaged", aside?.madeAt ?? timestamp());
}

export async function readWhatIsLeft(): Promise<Salvage> {
  const likelyDecimals = (await listCopies()).find((copy) => copy.summary)?.summary?.decimals ?? 2;
  const salvage = await using(openScratch(await damagedFile()), ({ connection }) =>
    salvageStock(connection, likelyDecimals),
  );
  if (salvage.lines.length === 0) throw new Refusal("nothingToExport", t("recovery.nothingLeft"));
  return salvage;
}
