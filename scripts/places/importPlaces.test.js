import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { mergePlaces } from './mergePlaces.js';
import { parseOverpassExport } from './overpassExport.js';
import { APP_ASSET_PATH, readPlaceDataset, writePlaceDataset } from './placeDataset.js';

const SCRIPT_PATH = fileURLToPath(new URL('./importPlaces.js', import.meta.url));
const TAGS = { amenity: 'place_of_worship', religion: 'hindu', name: 'Shri Radha Krishna Mandir' };
const STARTER_PLACE = {
  id: 'radha-krishna-temple-exampleton',
  providerId: 'wikipedia:Example',
  name: 'Radha Krishna Temple Exampleton',
  category: 'temple',
  lat: 10.0005,
  lng: 20,
  address: 'Exampleton',
};

function createNode(tags, overrides) {
  return { type: 'node', id: 1, lat: 10, lon: 20, tags: { ...TAGS, ...tags }, ...overrides };
}

function createWay(tags, overrides) {
  return {
    type: 'way',
    id: 2,
    center: { lat: 10.0002, lon: 20 },
    tags: { ...TAGS, ...tags },
    ...overrides,
  };
}

function parseElements(...elements) {
  return parseOverpassExport(JSON.stringify({ elements }));
}

function importElements(existingPlaces, ...elements) {
  return mergePlaces(existingPlaces, parseElements(...elements).candidates).places;
}

describe('parsing', () => {
  test('converts a node into a Place record', () => {
    const node = createNode({
      name: ' Ram\tMandir\n',
      'addr:housenumber': '5',
      'addr:street': 'High Street',
      'addr:city': 'Exampleton',
    });

    expect(parseElements(node).candidates).toEqual([
      {
        id: 'osm-node-1',
        providerId: 'osm:node/1',
        name: 'Ram Mandir',
        category: 'temple',
        lat: 10,
        lng: 20,
        address: '5 High Street, Exampleton',
      },
    ]);
  });

  test('positions a way by its centre and a relation by its bounds', () => {
    const bounds = { minlat: 1, maxlat: 3, minlon: 4, maxlon: 6 };

    expect(
      parseElements(createWay(), { type: 'relation', id: 3, bounds, tags: TAGS }).candidates
    ).toMatchObject([
      { lat: 10.0002, lng: 20 },
      { lat: 2, lng: 5 },
    ]);
  });

  test.each([
    [{ religion: 'jain' }, 'temple'],
    [{ religion: 'taoist;buddhist' }, 'temple'],
    [{ religion: 'Sikh' }, 'gurdwara'],
    [{ religion: 'buddhist', amenity: 'monastery' }, 'monastery'],
    [{ religion: 'buddhist', name: 'Forest Vihara' }, 'monastery'],
    [{ amenity: 'community_centre' }, 'cultural_centre'],
  ])('maps the tags %j to %s', (tags, expectedCategory) => {
    expect(parseElements(createNode(tags)).candidates[0].category).toBe(expectedCategory);
  });

  test.each([
    ['other or missing religion', createNode({ religion: 'christian' })],
    ['unsupported amenity', createNode({ amenity: 'school' })],
    ['closed or private', createNode({ disused: 'yes' })],
    ['no name', createNode({ name: ' ' })],
    ['missing or invalid position', createWay({}, { center: undefined })],
    ['missing or invalid position', createNode({}, { lat: 91 })],
    ['malformed element', null],
  ])('skips an element as "%s"', (reason, element) => {
    expect(parseElements(element)).toMatchObject({ candidates: [], skippedElements: [{ reason }] });
  });
});

describe('merging', () => {
  test('merges a node into the building that has another spelling of its name', () => {
    const node = createNode({ name: 'Sri Radha-Krishna Temple', 'addr:city': 'Exampleton' });

    expect(importElements([], node, createWay())).toMatchObject([
      { id: 'osm-way-2', address: 'Exampleton' },
    ]);
  });

  test('keeps neighbours whose names differ', () => {
    const elements = [
      createNode({ name: 'Shiva Temple' }),
      createWay({ name: 'Shiva Vishnu Temple' }),
    ];

    expect(importElements([], ...elements)).toHaveLength(2);
  });

  test('keeps places of one name that are 1 km apart', () => {
    expect(importElements([], createNode({}, { lat: 10.01 }), createWay())).toHaveLength(2);
  });

  test('a starter place keeps its id and name and takes the surveyed position', () => {
    expect(importElements([STARTER_PLACE], createNode())).toEqual([
      { ...STARTER_PLACE, providerId: 'osm:node/1', lat: 10 },
    ]);
  });

  test('a node that is redrawn as a way keeps its id', () => {
    const places = importElements(importElements([], createNode()), createWay());

    expect(places).toMatchObject([{ id: 'osm-node-1', providerId: 'osm:way/2' }]);
  });

  test('a renamed and moved element keeps its id', () => {
    const places = importElements(
      importElements([], createNode()),
      createNode({ name: 'New Name' }, { lat: 11 })
    );

    expect(places).toMatchObject([{ id: 'osm-node-1', name: 'New Name', lat: 11 }]);
  });

  test('a second import of the same elements changes nothing', () => {
    const elements = [createNode(), createWay(), createNode({}, { id: 9, lat: 12 })];
    const places = importElements([STARTER_PLACE], ...elements);

    expect(importElements(places, ...elements.toReversed())).toEqual(places);
  });
});

describe('command', () => {
  let rootDirectory;

  beforeEach(() => {
    rootDirectory = mkdtempSync(path.join(tmpdir(), 'toran-places-'));
    writePlaceDataset(rootDirectory, [STARTER_PLACE]);
  });
  afterEach(() => rmSync(rootDirectory, { recursive: true }));

  function runImport(contents) {
    const exportPath = path.join(rootDirectory, 'export.json');
    writeFileSync(exportPath, contents);
    return spawnSync(process.execPath, [SCRIPT_PATH, exportPath, '--root', rootDirectory], {
      encoding: 'utf8',
    });
  }

  test('reports what it added and skipped', () => {
    const elements = [createNode({}, { lat: 12 }), createWay({ name: '' })];

    expect(runImport(JSON.stringify({ elements })).stdout).toBe(
      'Added 1, matched 0, total 2\nSkipped 1, no name: way/2\n'
    );
  });

  test("writes the app's asset from an export that has a byte order mark", () => {
    runImport(`\uFEFF${JSON.stringify({ elements: [createNode({}, { lat: 12 })] })}`);

    expect(readFileSync(path.join(rootDirectory, APP_ASSET_PATH), 'utf8')).toContain(
      'osm-node-1\tShri Radha Krishna Mandir\ttemple\t\t12\t20\n'
    );
  });

  test.each([
    ['', 'not valid JSON'],
    ['{"elements": [{"type": "no', 'not valid JSON'],
    ['{"type": "FeatureCollection"}', 'no "elements" array'],
    ['{"elements": []}', 'no named Hindu, Buddhist, Jain or Sikh place'],
    [
      JSON.stringify({ elements: [createNode()], remark: 'runtime error: timed out' }),
      'incomplete',
    ],
  ])('refuses the export %s and leaves the dataset untouched', (contents, expectedMessage) => {
    expect(runImport(contents)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
    expect(readPlaceDataset(rootDirectory)).toEqual([STARTER_PLACE]);
  });
});
