import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { PLACE_CATEGORIES } from '@toran/domain/places';
import { parsePlaceTable } from '@toran/domain/placeTable';
import { documentIdSchema } from '@toran/domain/schemas';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { APP_ASSET_PATH, readPlaceDataset } from './placeDataset.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const places = readPlaceDataset(ROOT_DIRECTORY);

test('every bundled place is a complete Place record', () => {
  const placeSchema = z.strictObject({
    id: documentIdSchema,
    providerId: z.string().min(1),
    name: z.string().min(1),
    category: z.enum(PLACE_CATEGORIES),
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    address: z.string(),
  });

  expect(places.filter(place => !placeSchema.safeParse(place).success)).toEqual([]);
});

test('bundled ids are unique', () => {
  expect(new Set(places.map(place => place.id)).size).toBe(places.length);
});

test("the app's asset holds the same places as the server's dataset", () => {
  const appPlaces = parsePlaceTable(
    readFileSync(path.join(ROOT_DIRECTORY, APP_ASSET_PATH), 'utf8')
  );

  expect(places).toMatchObject(appPlaces);
});
