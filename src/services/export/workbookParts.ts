// The fixed parts of a workbook with one sheet (ECMA-376, SpreadsheetML).
const SCHEMAS = "http://schemas.openxmlformats.org";
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml";
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const ENTITIES: Record<string, string> = { "&": "amp", "<": "lt", ">": "gt", '"': "quot" };
// What XML cannot hold is written as _x000D_, so an underscore that looks like that is too.
const UNWRITABLE = /[&<>"\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\da-f]{4})/gi;

export const SHEET_PATH = "xl/worksheets/sheet1.xml";
export const STRINGS_PATH = "xl/sharedStrings.xml";
/** Places in the list of cell formats below. */
export const STYLES = { text: 1, header: 2, whole: 3, money: 4 };

export function escapeText(text: string): string {
  return text.replace(UNWRITABLE, (character) => {
    const code = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0");
    return character in ENTITIES ? `&${ENTITIES[character]};` : `_x${code}_`;
  });
}

export function openPart(root: string): string {
  return `${DECLARATION}<${root} xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONS}">`;
}

function relations(targets: Record<string, string>): string {
  const list = Object.entries(targets).map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
  );
  return `${DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${list.join("")}</Relationships>`;
}

function styles(decimals: number): string {
  const font = '<sz val="11"/><name val="Calibri"/>';
  const format = (numberFormat: number, fontId = 0): string =>
    `<xf numFmtId="${numberFormat}" fontId="${fontId}" fillId="0" borderId="0" applyNumberFormat="1" applyFont="1"/>`;
  return `${openPart("styleSheet")}
<numFmts count="1"><numFmt numFmtId="164" formatCode="#,##${(0).toFixed(decimals)}"/></numFmts>
<fonts count="2"><font>${font}</font><font><b/>${font}</font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1">${format(0)}</cellStyleXfs>
<cellXfs count="5">${format(0)}${format(49)}${format(49, 1)}${format(1)}${format(164)}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;
}

export function fixedParts(sheet: string, decimals: number): Record<string, string> {
  return {
    "[Content_Types].xml": `${DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE}.sheet.main+xml"/>
<Override PartName="/${SHEET_PATH}" ContentType="${CONTENT_TYPE}.worksheet+xml"/>
<Override PartName="/${STRINGS_PATH}" ContentType="${CONTENT_TYPE}.sharedStrings+xml"/>
<Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE}.styles+xml"/>
</Types>`,
    "_rels/.rels": relations({ officeDocument: "xl/workbook.xml" }),
    "xl/workbook.xml": `${openPart("workbook")}<bookViews><workbookView/></bookViews>
<sheets><sheet name="${escapeText(sheet)}" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": relations({
      worksheet: "worksheets/sheet1.xml",
      sharedStrings: "sharedStrings.xml",
      styles: "styles.xml",
    }),
    "xl/styles.xml": styles(decimals),
  };
}
