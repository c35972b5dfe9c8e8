export const logger = {
  logWarning: (message, error) => console.warn(message, error),
};
