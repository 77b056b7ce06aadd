// JavaScript, because a thread starts without the loader that reads TypeScript.
import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';

function asText(cell) {
  return cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '') : String(cell ?? '');
}

/** The reader would unpack past the sizes that the archive states, which are the ones we checked. */
function heldToStatedSizes(archive) {
  return Buffer.from(zipSync(unzipSync(archive), { level: 0 }).buffer);
}

const sheets = await readWorkbook(heldToStatedSizes(workerData));
parentPort.postMessage(
  sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(asText)) })),
);
