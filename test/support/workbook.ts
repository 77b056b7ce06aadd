import { strToU8, zipSync } from 'fflate';

type Cell = string | number;

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(cell: Cell, address: string): string {
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function rowXml(cells: Cell[], index: number): string {
  const xml = cells.map((cell, at) => cellXml(cell, `${String.fromCharCode(65 + at)}${index + 1}`));
  return `<row r="${index + 1}">${xml.join('')}</row>`;
}

/** A bare .xlsx file with these sheets, of up to 26 columns. */
export function workbook(sheets: Record<string, Cell[][]>): Buffer<ArrayBuffer> {
  const files: Record<string, Uint8Array> = {};
  let [names, links] = ['', ''];
  for (const [id, [name, rows]] of Object.entries(sheets).entries()) {
    const path = `worksheets/sheet${id}.xml`;
    names += `<sheet name="${name}" sheetId="${id + 1}" r:id="r${id}"/>`;
    links += `<Relationship Id="r${id}" Type="${RELATIONSHIPS}/worksheet" Target="${path}"/>`;
    const data = rows.map(rowXml).join('');
    files[`xl/${path}`] = strToU8(`<worksheet><sheetData>${data}</sheetData></worksheet>`);
  }
  files['xl/workbook.xml'] = strToU8(
    `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${names}</sheets></workbook>`,
  );
  files['xl/_rels/workbook.xml.rels'] = strToU8(`<Relationships>${links}</Relationships>`);
  return Buffer.from(zipSync(files, { level: 1 }));
}
