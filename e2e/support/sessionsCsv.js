import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

/** The rows of an export archive's `sessions.csv`, keyed by heading. */
export function readSessionsCsv(archiveBytes) {
  return parse(Buffer.from(unzipSync(archiveBytes)['sessions.csv']), { bom: true, columns: true });
}

export function sumColumn(rows, heading) {
  return rows.reduce((total, row) => total + Number(row[heading]), 0);
}
