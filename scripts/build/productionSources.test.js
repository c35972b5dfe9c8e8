import { expect, test } from 'vitest';

import { assertProductionSources } from './productionSources.js';

test.each(['dev/ports.js', 'node_modules/@toran/dev/ports.js', 'domain/src/age.test.js'])(
  'rejects a bundle that contains %s',
  sourcePath => {
    expect(() => assertProductionSources('server', ['functions/index.js', sourcePath])).toThrow(
      sourcePath
    );
  }
);

test('accepts a library directory named dev', () => {
  expect(() =>
    assertProductionSources('ios', ['node_modules/expo/src/dev/index.js'])
  ).not.toThrow();
});
