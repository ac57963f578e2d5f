import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { uuid } from "expo";
import { useEffect, useRef, useState } from "react";

import { backups } from "@/src/services/backup";
import type { Trial } from "@/src/services/backup/trial";
import { pickFile, type PickedFile } from "@/src/services/device/pickFile";
import { checkFileSize } from "@/src/services/import/limits";
import { planImport } from "@/src/services/import/planImport";
import { readTable } from "@/src/services/import/readTable";
import { repository } from "@/src/services/repository";
import { applyImport } from "@/src/services/repository/imports";
import { showToast, withdrawUndo } from "@/src/stores/toast";
import type { FileTable, ImportChoices, ImportPlan, ImportTally } from "@/src/types/import";
import { t } from "@/src/utils/i18n";
import { inBackground } from "@/src/utils/logger";
import { Cancelled, createPace } from "@/src/utils/pacing";

import { cache, recordKey } from "./cache";
import { useWrite, type Write, type WriteState } from "./useWrite";

export interface OpenFile {
  /** New for each reading, since an edited file is picked under its old name. */
  id: string;
  picked: PickedFile;
  table: FileTable;
}

export interface Imported {
  tally: ImportTally;
  /** Null if the file changed nothing. */
  trial: Trial | null;
}

/** The share of the work that is done, or null when none is under way. */
interface Progressing {
  share: number | null;
}

interface FileReading extends Progressing, Pick<WriteState, "error"> {
  file: OpenFile | null;
  choose(): void;
  chooseSheet(sheet: number): void;
  /** Stops the reading, and lets go of the file. */
  cancel(): void;
}

const contentsQuery = {
  queryKey: recordKey("import"),
  queryFn: () => repository.imports.contents(),
  structuralSharing: false,
};

function unlessCancelled(error: unknown): null {
  if (error instanceof Cancelled) return null;
  throw error;
}

export function useImportFile(): FileReading {
  const [file, setFile] = useState<OpenFile | null>(null);
  const [share, setShare] = useState<number | null>(null);
  const stopper = useRef<AbortController>(null);
  useEffect(() => () => stopper.current?.abort(), []);
  // The shop is read while the owner picks a file. A plan reads it again only after a commit.
  useQuery({ ...contentsQuery, enabled: (query) => query.state.data === undefined });

  async function read(picked: PickedFile, sheet?: number): Promise<OpenFile> {
    stopper.current = new AbortController();
    const pace = createPace(setShare, stopper.current.signal);
    checkFileSize(picked.size);
    const bytes = await picked.bytes();
    const table = await readTable(bytes, pace, sheet);
    // Kept for a change of sheet, by when the system may have withdrawn the file.
    return { id: uuid.v4(), picked: { ...picked, bytes: async () => bytes }, table };
  }
  const { run, error } = useWrite(async (sheet: number | undefined) => {
    const picked = sheet === undefined ? await pickFile() : file?.picked;
    if (!picked) return;
    setFile(null);
    setShare(0);
    await read(picked, sheet)
      .then(setFile, unlessCancelled)
      .finally(() => setShare(null));
  });
  function cancel(): void {
    stopper.current?.abort();
    setFile(null);
  }
  return { file, share, error, choose: () => run(undefined), chooseSheet: run, cancel };
}

/** Follows the owner's choices. The last plan stays on screen until the next is ready. */
export function useImportPlan(
  { id, table }: OpenFile,
  choices: ImportChoices,
  isOn: boolean,
): Progressing & { query: UseQueryResult<ImportPlan> } {
  const [share, setShare] = useState(0);
  const query = useQuery({
    queryKey: recordKey("import", [id, choices]),
    async queryFn({ signal }) {
      setShare(0);
      return planImport(
        table,
        await cache.fetchQuery(contentsQuery),
        choices,
        createPace(setShare, signal),
      );
    },
    enabled: isOn,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  return { query, share: query.isFetching ? share : null };
}

export function useImport(): Write<ImportPlan, Imported> & Progressing {
  const [share, setShare] = useState(0);
  const write = useWrite(async ({ tally, changes }: ImportPlan): Promise<Imported> => {
    if (tally.added + tally.changed === 0) return { tally, trial: null };
    setShare(0);
    // Restoring the copy would silently take back anything else that was written after it.
    withdrawUndo();
    const trial = await backups.importOnTrial((sql) => applyImport(sql, changes, setShare));
    return { tally, trial };
  });
  return { ...write, share: write.isBusy ? share : null };
}

/** The trial lasts for as long as the caller is mounted. */
export function useImportUndo(trial: Trial | null): Write {
  useEffect(() => (trial ? () => inBackground("file", trial.end()) : undefined), [trial]);
  return useWrite(
    async () => trial?.undo(),
    () => showToast(t("import.result.undone")),
  );
}
