import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { formatPlaceTable } from '@toran/domain/placeTable';

const DATASET_PATH = 'domain/data/places.json';
export const APP_ASSET_PATH = 'mobile/assets/places/places.tsv';

function writeFileAtomically(filePath, contents) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(`${filePath}.tmp`, contents);
  renameSync(`${filePath}.tmp`, filePath);
}

export function readPlaceDataset(rootDirectory) {
  return JSON.parse(readFileSync(path.join(rootDirectory, DATASET_PATH), 'utf8'));
}

/** Writes the dataset, one place per line for readable diffs, and the app's copy of it. */
export function writePlaceDataset(rootDirectory, places) {
  const rows = places.map(place => JSON.stringify(place));
  writeFileAtomically(path.join(rootDirectory, DATASET_PATH), `[\n${rows.join(',\n')}\n]\n`);
  writeFileAtomically(path.join(rootDirectory, APP_ASSET_PATH), formatPlaceTable(places));
}
