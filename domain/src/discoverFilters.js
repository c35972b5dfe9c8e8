import { z } from 'zod';

import { MAX_AGE, MIN_AGE } from './age.js';
import { DIETS, TRADITIONS } from './enums.js';

// Only these radii are accepted, so that a search cannot narrow down a hidden location.
export const DISTANCE_STEPS_KM = [10, 25, 50, 100, 250];

export const DEFAULT_DISCOVER_FILTERS = {
  maxDistanceKm: null,
  minAge: MIN_AGE,
  maxAge: MAX_AGE,
  traditions: [],
  diets: [],
  isMyCityOnly: false,
};

const ageSchema = z.int().min(MIN_AGE).max(MAX_AGE);

/** A null `maxDistanceKm` means anywhere; an empty list accepts every value. */
export const discoverFiltersSchema = z
  .strictObject({
    maxDistanceKm: z.literal(DISTANCE_STEPS_KM).nullable(),
    minAge: ageSchema,
    maxAge: ageSchema,
    traditions: z.array(z.enum(TRADITIONS)).max(TRADITIONS.length),
    diets: z.array(z.enum(DIETS)).max(DIETS.length),
    isMyCityOnly: z.boolean(),
  })
  .refine(filters => filters.minAge <= filters.maxAge, { path: ['minAge'], error: 'invalid' });

/** Returns whether `filters` exclude any age. */
export function isAgeFiltered({ minAge, maxAge }) {
  return minAge > MIN_AGE || maxAge < MAX_AGE;
}

/** Returns how many of the five filters differ from their default. */
export function countActiveFilters(filters) {
  return [
    filters.maxDistanceKm !== null,
    isAgeFiltered(filters),
    filters.traditions.length > 0,
    filters.diets.length > 0,
    filters.isMyCityOnly,
  ].filter(Boolean).length;
}
