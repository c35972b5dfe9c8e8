import { MAX_TILE_ZOOM, getScreenPoint } from '@toran/domain/mapViewport';
import { useMemo } from 'react';
import Supercluster from 'supercluster';

// With an extent of 256, the radius is in screen pixels; it exceeds the 44-point pin.
const CLUSTER_OPTIONS = { radius: 46, extent: 256, maxZoom: MAX_TILE_ZOOM };

function createPointFeature({ place }) {
  return {
    type: 'Feature',
    properties: { place },
    geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
  };
}

/** Returns the pins in `viewport`: `{ key, lat, lng, x, y, places, expansionZoom }`. */
export function usePlaceClusters(entries, viewport) {
  const index = useMemo(
    () => new Supercluster(CLUSTER_OPTIONS).load(entries.map(createPointFeature)),
    [entries]
  );

  return useMemo(() => {
    const { west, south, east, north } = viewport.geoBounds;
    return index
      .getClusters([west, south, east, north], Math.floor(viewport.camera.zoom))
      .map(feature => {
        const { cluster: isCluster, cluster_id: clusterId } = feature.properties;
        const [lng, lat] = feature.geometry.coordinates;
        const leaves = isCluster ? index.getLeaves(clusterId, Infinity) : [feature];
        const places = leaves.map(leaf => leaf.properties.place);
        return {
          key: places[0].id,
          lat,
          lng,
          ...getScreenPoint(viewport, { lat, lng }),
          places,
          expansionZoom: isCluster ? index.getClusterExpansionZoom(clusterId) : null,
        };
      });
  }, [index, viewport]);
}
