import { strToU8, zipSync } from 'fflate';

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const EXCEL_DAY_ZERO = Date.UTC(1899, 11, 30);

function cellXml(value, place) {
  if (value === null) return '';
  if (value instanceof Date)
    return `<c r="${place}" s="1"><v>${(value.getTime() - EXCEL_DAY_ZERO) / 86_400_000}</v></c>`;
  if (typeof value === 'number') return `<c r="${place}"><v>${value}</v></c>`;
  return `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function rowXml(cells, index) {
  const place = (column) => `${String.fromCharCode(65 + column)}${index + 1}`;
  return `<row r="${index + 1}">${cells.map((cell, column) => cellXml(cell, place(column))).join('')}</row>`;
}

/** An XLSX file from `{ sheetName: rows }`. `extraXml` goes after each sheet's rows. */
export function workbook(sheets, extraXml = '') {
  const names = Object.keys(sheets);
  const each = (xml) => names.map(xml).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="s${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, n) => `<Relationship Id="s${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}<Relationship Id="styles" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN}"><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  names.forEach((name, n) => {
    parts[`xl/worksheets/sheet${n}.xml`] =
      `<worksheet xmlns="${MAIN}"><sheetData>${sheets[name].map(rowXml).join('')}${extraXml}</sheetData></worksheet>`;
  });
  const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}
