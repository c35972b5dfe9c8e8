const DEVELOPMENT_PATH_PATTERN =
  /^(dev|e2e|bench)\/|@toran\/dev\/|^(?!.*node_modules\/).*\.test\.js$/;

/** Throws if one of `sourcePaths`, which are relative to the repository, is development code. */
export function assertProductionSources(bundleName, sourcePaths) {
  const developmentPaths = sourcePaths.filter(sourcePath =>
    DEVELOPMENT_PATH_PATTERN.test(sourcePath)
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `bundle=${bundleName} contains development code: ${developmentPaths.join(', ')}`
    );
  }
}
