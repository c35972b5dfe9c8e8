/** Returns the key under `places.visibility` that says who can see `checkIn`. */
export function getCheckInVisibility({ isSacredConnectOn, visible }) {
  if (isSacredConnectOn) return 'sacred';
  return visible ? 'listed' : 'private';
}
