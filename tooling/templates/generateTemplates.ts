/** Writes catalogue/templates/ from tooling/templates/sources/. */
import { mkdirSync, writeFileSync } from 'node:fs';
import { buildDocument } from './buildDocument';
import { TEMPLATE_SOURCES } from './sources';

const OUTPUT_DIRECTORY = 'catalogue/templates';
/** The server adds these from its photo library. */
const SERVER_FIELDS = new Set(['imageUrl', 'imageWidth', 'imageHeight']);

function omitServerField(key: string, value: unknown): unknown {
  return SERVER_FIELDS.has(key) ? undefined : value;
}

async function generateTemplates(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [position, source] of TEMPLATE_SOURCES.entries()) {
    const { id, title, category } = source;
    const template = { id, position, title, category, ...(await buildDocument(source)) };
    const json = JSON.stringify(template, omitServerField);
    writeFileSync(`${OUTPUT_DIRECTORY}/${id}.json`, `${json}\n`);
  }
}

void generateTemplates();
