const POLYGON_TYPE = 3;

function formatRing(points, isClosed) {
  const deltas = points
    .slice(1)
    .map(([x, y], index) => [x - points[index][0], y - points[index][1]])
    .filter(([deltaX, deltaY]) => deltaX !== 0 || deltaY !== 0);
  if (deltas.length < (isClosed ? 3 : 1)) {
    return '';
  }
  const segments = deltas.flat().join(' ').replaceAll(' -', '-');
  return `M${points[0].join(' ')}l${segments}${isClosed ? 'z' : ''}`;
}

/** Returns compact SVG path data for the features of a geojson-vt `tile`, which may be null. */
export function formatPathData(tile) {
  return (tile?.features ?? [])
    .flatMap(({ type, geometry }) => geometry.map(ring => formatRing(ring, type === POLYGON_TYPE)))
    .join('');
}
