import { escape } from 'es-toolkit';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MIME_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const XLSX_MIME_TYPE = `${MIME_PREFIX}.sheet`;

/** Indexes into `cellXfs` of `STYLES`. */
export const STYLE_IDS = { general: 0, heading: 1, text: 2, date: 3, money: 4 };

export const formatRootTag = (name: string): string =>
  `${XML_DECLARATION}<${name} xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONSHIPS}">`;

/** Built-in formats: 49 is text, which stays text when edited; 14 is the reader's local date; 4 has cents. */
const STYLES = `${formatRootTag('styleSheet')}
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="5">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="14" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="4" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** Characters that XML forbids are written as `_x0007_`, so literal text of that form is escaped too. */
const NEEDS_CODE_ESCAPE = /[\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\da-f]{4}_)/gi;

export const escapeText = (text: string): string =>
  escape(text).replace(
    NEEDS_CODE_ESCAPE,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );

interface Part {
  type: string;
  path: string;
}

function formatRelationships(parts: Part[]): string {
  const relationships = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${path}"/>`,
  );
  return `${XML_DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}

function formatContentTypes(parts: Part[]): string {
  return [
    `${XML_DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    ...parts.map(
      ({ type, path }) => `<Override PartName="/xl/${path}" ContentType="${MIME_PREFIX}.${type}+xml"/>`,
    ),
    '</Types>',
  ].join('');
}

/** Relative to the `xl` directory. */
export const getWorksheetPath = (sheetIndex: number): string => `worksheets/sheet${sheetIndex + 1}.xml`;

/** Every part of a workbook except the worksheets and the shared strings, by path. */
export function createStaticParts(sheetNames: readonly string[]): Record<string, string> {
  const parts = [
    ...sheetNames.map((_, index) => ({ type: 'worksheet', path: getWorksheetPath(index) })),
    { type: 'styles', path: 'styles.xml' },
    { type: 'sharedStrings', path: 'sharedStrings.xml' },
  ];
  const sheets = sheetNames.map(
    (name, index) => `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': formatContentTypes([{ type: 'sheet.main', path: 'workbook.xml' }, ...parts]),
    '_rels/.rels': formatRelationships([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/workbook.xml': `${formatRootTag('workbook')}<bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': formatRelationships(parts),
    'xl/styles.xml': STYLES,
  };
}
