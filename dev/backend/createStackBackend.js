import { PROJECT_ID } from '../ports.js';
import { getEmulatorEnvironment } from '../stack/stackConfig.js';
import { createBackend } from './createBackend.js';
import { createStackAdapters } from './createStackAdapters.js';

/** Returns an in-process backend that shares its data, files and mail with the running stack. */
export function createStackBackend() {
  Object.assign(process.env, getEmulatorEnvironment());
  return createBackend({ projectId: PROJECT_ID, ...createStackAdapters() });
}
