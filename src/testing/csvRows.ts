import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';

/** `filePath` is relative to the repository, where npm runs scripts. */
export function readRows<Column extends string>(filePath: string): Record<Column, string>[] {
  return parse<Record<Column, string>>(readFileSync(filePath), { columns: true, bom: true });
}
