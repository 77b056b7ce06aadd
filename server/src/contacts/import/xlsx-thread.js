// JavaScript, because a thread starts without the loader that reads TypeScript.
import { parentPort, workerData } from 'node:worker_threads';
// Unlike the reader for Node, this one unpacks no more than the archive states, which we checked.
import readWorkbook from 'read-excel-file/universal';

function asText(cell) {
  return cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '') : String(cell ?? '');
}

const sheets = await readWorkbook(new Blob([workerData]));
parentPort.postMessage(
  sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(asText)) })),
);
