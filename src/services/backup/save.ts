import dayjs from "dayjs";

import type { ExportOutcome } from "@/src/types/export";
import { t } from "@/src/utils/i18n";

import { deliverExport } from "../device/exportFile";
import { stampBackup } from "../repository/backups";

import { withSoundSnapshot } from "./soundSnapshot";

type Kind = "backup" | "damaged";

export function fileName(kind: Kind, madeAt: string): string {
  return `stock-${kind}-${dayjs(madeAt).format("YYYYMMDD-HHmm")}.db`;
}

export function handOver(
  bytes: Uint8Array<ArrayBuffer>,
  kind: Kind,
  madeAt: string,
): Promise<ExportOutcome> {
  const name = fileName(kind, madeAt);
  const subject = t(`backup.subject.${kind}`, { date: dayjs(madeAt).format("YYYY-MM-DD") });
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
