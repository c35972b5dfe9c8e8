import { useQueries } from '@tanstack/react-query';
import {
  createPackName,
  createTileKey,
  listTilesInBounds,
  parseTilePack,
  projectPosition,
} from '@toran/domain/mapProjection';
import { MAX_TILE_ZOOM, MAX_WORLD_ZOOM } from '@toran/domain/mapViewport';

import { MAP_ASSETS } from '../../../assets/map/mapAssets';
import { useServices } from '../../contexts/ServicesContext';
import { ASSET_QUERY_OPTIONS } from './usePlaceData';

// Below this zoom, a screen spans too many tiles to draw.
const MIN_TILE_ZOOM = 8;

/** Loads those of `packNames` that are bundled. Returns `{ layersByTileKey, isPending }`. */
function useTilePacks(packNames) {
  const { fileService } = useServices();
  const queries = useQueries({
    queries: [...new Set(packNames)]
      .filter(packName => packName in MAP_ASSETS)
      .map(packName => ({
        queryKey: ['tilePack', packName],
        queryFn: async () => parseTilePack(await fileService.readAssetText(MAP_ASSETS[packName])),
        ...ASSET_QUERY_OPTIONS,
      })),
  });
  return {
    layersByTileKey: Object.assign({}, ...queries.map(query => query.data)),
    isPending: queries.some(query => query.isPending),
  };
}

/** Returns the loaded `tiles` in `viewport`, and the `worldLayers` if they leave part of it empty. */
export function useMapTiles({ bounds, camera }) {
  const visibleTiles = camera.zoom < MIN_TILE_ZOOM ? [] : listTilesInBounds(bounds);
  const { layersByTileKey } = useTilePacks(['world', ...visibleTiles.map(createPackName)]);
  const tiles = visibleTiles
    .map(tile => ({ ...tile, layers: layersByTileKey[createTileKey(tile)] }))
    .filter(tile => tile.layers);
  const isCovered = tiles.length > 0 && tiles.length === visibleTiles.length;
  return { tiles, worldLayers: isCovered ? undefined : layersByTileKey.world };
}

/** Returns the highest zoom that the map data supports at `position`. */
export function useMaxZoom(position) {
  const { x, y } = projectPosition(position);
  const [tile] = listTilesInBounds({ left: x, right: x, top: y, bottom: y });
  const { layersByTileKey, isPending } = useTilePacks([createPackName(tile)]);
  return isPending || layersByTileKey[createTileKey(tile)] ? MAX_TILE_ZOOM : MAX_WORLD_ZOOM;
}
