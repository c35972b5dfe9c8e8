import { execFile } from 'node:child_process';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../mobile');

// The Hermes compiler is not distributed for Linux on Arm.
export const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

function runExpoExport(platforms, outputDirectory) {
  const exportArguments = ['expo', 'export', '--source-maps', '--output-dir', outputDirectory];
  exportArguments.push(...platforms.flatMap(platform => ['--platform', platform]));
  if (!CAN_COMPILE_BYTECODE) {
    console.warn(`No Hermes compiler exists for arch=${process.arch}; exporting JavaScript.`);
    exportArguments.push('--no-bytecode');
  }
  return promisify(execFile)('npx', exportArguments, {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function getTotalBytes(filePaths) {
  const fileStats = await Promise.all([...new Set(filePaths)].map(filePath => stat(filePath)));
  return fileStats.reduce((total, { size }) => total + size, 0);
}

async function describeBundle(platform, outputDirectory) {
  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  const bundlePath = path.join(outputDirectory, bundle);
  const { sources } = await readJson(`${bundlePath}.map`);
  return {
    platform,
    bundleBytes: await getTotalBytes([bundlePath]),
    assetBytes: await getTotalBytes(assets.map(asset => path.join(outputDirectory, asset.path))),
    // Metro writes each source as a path from the workspace root, with a leading slash.
    sourcePaths: sources.map(source => source.replace(/^\//, '')),
  };
}

/**
 * Writes the app's release bundles, source maps and assets to `outputDirectory`, an absolute path.
 * Returns `{ platform, bundleBytes, assetBytes, sourcePaths }` for each of `platforms`.
 */
export async function exportMobileBundles(platforms, outputDirectory) {
  await runExpoExport(platforms, outputDirectory);
  return Promise.all(platforms.map(platform => describeBundle(platform, outputDirectory)));
}

export function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}
