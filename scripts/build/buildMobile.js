// Writes the Android and iOS bundles, with their source maps and assets, to build/mobile.
import { execFileSync } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { assertProductionSources } from './productionSources.js';

const OUTPUT_DIRECTORY = path.resolve('build/mobile');
const PLATFORMS = ['android', 'ios'];
// The Hermes compiler is not distributed for Linux on Arm.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

function exportBundles() {
  const exportArguments = ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  exportArguments.push(...PLATFORMS.flatMap(platform => ['--platform', platform]));
  if (!CAN_COMPILE_BYTECODE) {
    console.warn(`No Hermes compiler exists for arch=${process.arch}; exporting JavaScript.`);
    exportArguments.push('--no-bytecode');
  }
  execFileSync('npx', exportArguments, {
    cwd: 'mobile',
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

async function readOutputJson(relativePath) {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

async function getTotalMegabytes(relativePaths) {
  const fileStats = await Promise.all(
    [...new Set(relativePaths)].map(relativePath => stat(path.join(OUTPUT_DIRECTORY, relativePath)))
  );
  return (fileStats.reduce((total, { size }) => total + size, 0) / 1e6).toFixed(2);
}

exportBundles();
const { fileMetadata } = await readOutputJson('metadata.json');
for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  // Metro writes each source as a path from the workspace root, with a leading slash.
  const { sources } = await readOutputJson(`${bundle}.map`);
  assertProductionSources(
    platform,
    sources.map(source => source.replace(/^\//, ''))
  );

  const bundleMegabytes = await getTotalMegabytes([bundle]);
  const assetMegabytes = await getTotalMegabytes(assets.map(asset => asset.path));
  console.log(`${platform}: bundle ${bundleMegabytes} MB, assets ${assetMegabytes} MB`);
}
