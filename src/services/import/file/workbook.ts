// Libraries that read a whole workbook do so in one call, which cannot show progress or be
// cancelled, and which holds every cell of its grid. So the zip and the XML are read by theirs.
import { unzipSync } from "fflate";

import type { FileRow } from "@/src/types/import";
import { stageOf, type Pace } from "@/src/utils/pacing";

import { checkUnpackedSize, fileRefusal } from "../limits";

import { tellingFormats } from "./numberFormats";
import { readSharedStrings, readWorksheet, type Shared } from "./worksheet";
import { listElements } from "./xml";

export interface Sheet {
  name: string;
  read(pace: Pace): Promise<FileRow[]>;
}

/** Reads the zip's index, and unpacks nothing. */
function listParts(zip: Uint8Array): string[] {
  const paths: string[] = [];
  let size = 0;
  unzipSync(zip, {
    filter({ name, originalSize }) {
      paths.push(name);
      checkUnpackedSize((size += originalSize));
      return false;
    },
  });
  return paths;
}

/** The sheets of an xlsx file, hidden ones last. */
export async function openWorkbook(zip: Uint8Array, pace: Pace): Promise<Sheet[]> {
  const paths = listParts(zip);
  /** A target is given from the workbook's folder or from the root. A missing part is empty. */
  function part(target = ""): Uint8Array {
    const ending = `/${target.replace(/^\//, "")}`.toLowerCase();
    const path = paths.find((each) => target && `/${each}`.toLowerCase().endsWith(ending));
    return unzipSync(zip, { filter: ({ name }) => name === path })[path ?? ""] ?? new Uint8Array();
  }

  const starting = stageOf(pace, 0, 0);
  const { sheets } = await listElements(part("workbook.xml"), starting);
  if (!sheets) throw fileRefusal("other");
  const { Relationships: links = [] } = await listElements(part("workbook.xml.rels"), starting);
  const partOfType = (type: string): Uint8Array =>
    part(links.find(({ Type }) => Type?.endsWith(type))?.Target);
  const { cellXfs = [], numFmts = [] } = await listElements(partOfType("/styles"), starting);
  const shared: Shared = {
    formats: tellingFormats(cellXfs, numFmts),
    strings: await readSharedStrings(partOfType("/sharedStrings"), pace),
  };
  const visible = sheets.filter(({ state = "visible" }) => state === "visible");
  return [...new Set([...visible, ...sheets])].map(({ name = "", id }) => ({
    name,
    read: (reading) =>
      readWorksheet(part(links.find(({ Id }) => Id === id)?.Target), shared, reading),
  }));
}
