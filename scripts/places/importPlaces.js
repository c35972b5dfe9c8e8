// Merges an Overpass JSON export into the place dataset. docs/places.md gives the query.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { mergePlaces } from './mergePlaces.js';
import { ImportError, parseOverpassExport } from './overpassExport.js';
import { readPlaceDataset, writePlaceDataset } from './placeDataset.js';

const USAGE = 'Usage: npm run data:places -- FILE [--dry-run] [--root DIRECTORY]';
const MAX_EXAMPLE_COUNT = 5;
const OPTIONS = {
  'dry-run': { type: 'boolean' },
  root: { type: 'string', default: fileURLToPath(new URL('../..', import.meta.url)) },
};

function formatSkippedElements(skippedElements) {
  const reasons = [...new Set(skippedElements.map(element => element.reason))].sort();
  return reasons.map(reason => {
    const labels = skippedElements
      .filter(element => element.reason === reason)
      .map(element => element.label);
    const examples = labels.sort().slice(0, MAX_EXAMPLE_COUNT).join(', ');
    const ellipsis = labels.length > MAX_EXAMPLE_COUNT ? ', ...' : '';
    return `Skipped ${labels.length}, ${reason}: ${examples}${ellipsis}`;
  });
}

function importPlaces() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (positionals.length !== 1) {
    throw new ImportError(USAGE);
  }
  // npm changes to the package root; INIT_CWD is the directory where the command was typed.
  const exportPath = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(exportPath));
  const { candidates, skippedElements } = parseOverpassExport(text);
  if (candidates.length === 0) {
    const summary = 'The export has no named Hindu, Buddhist, Jain or Sikh place with a position.';
    throw new ImportError([summary, ...formatSkippedElements(skippedElements)].join('\n'));
  }

  const result = mergePlaces(readPlaceDataset(values.root), candidates);
  if (!values['dry-run']) {
    writePlaceDataset(values.root, result.places);
  }
  const duplicates = result.duplicates.map(({ providerId }) => ({
    label: providerId.replace('osm:', ''),
    reason: 'duplicate',
  }));
  const summary = `Added ${result.addedCount}, matched ${result.matchedCount}, total ${result.places.length}`;
  console.log([summary, ...formatSkippedElements([...skippedElements, ...duplicates])].join('\n'));
}

try {
  importPlaces();
} catch (error) {
  // Node's file, encoding and argument errors have a code and a message that names the cause.
  if (!(error instanceof ImportError) && !error.code) {
    throw error;
  }
  console.error(`${error.message}\nThe dataset is unchanged.`);
  process.exitCode = 1;
}
