import type { ExportOutcome } from "@/src/types/export";
import { dayOf, fileTimeOf } from "@/src/utils/dates";
import { t } from "@/src/utils/i18n";

import { deliverExport } from "../device/exportFile";
import { stampBackup } from "../repository/backups";

import { withSoundSnapshot } from "./soundSnapshot";

type Kind = "backup" | "damaged";

export function fileName(kind: Kind, madeAt: string): string {
  return `stock-${kind}-${fileTimeOf(madeAt)}.db`;
}

export function handOver(
  bytes: Uint8Array<ArrayBuffer>,
  kind: Kind,
  madeAt: string,
): Promise<ExportOutcome> {
  const name = fileName(kind, madeAt);
  const subject = t(`backup.subject.${kind}`, { date: dayOf(madeAt) });
  return deliverExport({ name, subject, format: "database", bytes }, false);
}

/** Hands over a checked file with everything up to the last write. Resolves to when it was made. */
export function saveBackup(): Promise<string> {
  return withSoundSnapshot(async ({ connection, bytes, madeAt }) => {
    await stampBackup(connection, madeAt);
    await handOver(await bytes(), "backup", madeAt);
    return madeAt;
  });
}
