import appConfig from '../mobile/app.config.js';

// Expo resolves asset paths from the project root, which is dev/ for this project.
function relocateAssets(config) {
  return JSON.parse(JSON.stringify(config).replaceAll('"./assets/', '"../mobile/assets/'));
}

const config = relocateAssets(appConfig);

export default {
  ...config,
  name: `${config.name} Dev`,
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
  web: { bundler: 'metro', output: 'single', favicon: config.icon },
};
