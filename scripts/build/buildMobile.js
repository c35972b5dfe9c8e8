// Writes the Android and iOS bundles, with their source maps and assets, to build/mobile.
import path from 'node:path';

import { exportMobileBundles, formatMegabytes } from './exportMobileBundles.js';
import { assertProductionSources } from './productionSources.js';

console.log('Exporting the Android and iOS bundles…');
const bundles = await exportMobileBundles(['android', 'ios'], path.resolve('build/mobile'));
for (const { platform, bundleBytes, assetBytes, sourcePaths } of bundles) {
  assertProductionSources(platform, sourcePaths);
  console.log(
    `${platform}: bundle ${formatMegabytes(bundleBytes)}, assets ${formatMegabytes(assetBytes)}`
  );
}
