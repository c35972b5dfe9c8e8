// Discover holds the index in memory and image processing loads sharp, so each has its own callable.
const FUNCTION_NAME_BY_OPERATION = {
  discoverProfiles: 'discover',
  listCityMembers: 'discover',
  addProfilePhoto: 'processImage',
  submitVerification: 'processImage',
};

/** Returns the name of the callable function that serves `operationName`. */
export function getFunctionName(operationName) {
  return FUNCTION_NAME_BY_OPERATION[operationName] ?? 'api';
}
