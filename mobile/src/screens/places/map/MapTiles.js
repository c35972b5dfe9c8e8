import { TILE_COUNT, TILE_EXTENT, WORLD_EXTENT, createTileKey } from '@toran/domain/mapProjection';
import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useMapTiles } from '../../../hooks/places/useMapTiles';
import { useTheme } from '../../../styles/ThemeProvider';

// One unit wider than the tile, so that no seam shows the world layer between two tiles.
const TILE_OUTLINE = `M-1-1h${TILE_EXTENT + 2}v${TILE_EXTENT + 2}H-1z`;

// In drawing order. `strokeWidth` is in screen pixels at zoom 11; the urban stroke rounds corners.
const TILE_LAYERS = [
  { name: 'land', fill: 'mapLand' },
  { name: 'urban', fill: 'mapUrban', stroke: 'mapUrban', strokeWidth: 16 },
  { name: 'sea', fill: 'mapWater' },
  { name: 'lakes', fill: 'mapWater' },
  { name: 'rivers', stroke: 'mapWater', strokeWidth: 6 },
  { name: 'roads', stroke: 'mapRoad', strokeWidth: 4 },
];
const WORLD_LAYERS = [
  { name: 'land', fill: 'mapLand' },
  { name: 'lakes', fill: 'mapWater' },
];

/** Draws `pathData`, whose `extent` units span `size` world units from the world point `x`, `y`. */
function LayerPath({ viewport, layer, pathData, x = 0, y = 0, size = 1, extent }) {
  const { colors } = useTheme();
  const { bounds, worldSize, camera } = viewport;
  const scale = (size * worldSize) / extent;
  const strokeScale = Math.min(1, 2 ** ((camera.zoom - 11) / 2));
  if (!pathData) return null;
  return (
    <Path
      d={pathData}
      transform={`translate(${(x - bounds.left) * worldSize} ${(y - bounds.top) * worldSize}) scale(${scale})`}
      fill={layer.fill ? colors[layer.fill] : 'none'}
      fillRule="evenodd"
      stroke={layer.stroke && colors[layer.stroke]}
      strokeWidth={layer.stroke && (layer.strokeWidth * strokeScale) / scale}
      strokeLinejoin="round"
      strokeLinecap="round"
    />
  );
}

export const MapTiles = memo(function MapTiles({ viewport }) {
  const { colors } = useTheme();
  const { tiles, worldLayers } = useMapTiles(viewport);
  const { width, height } = viewport;

  return (
    <Svg width={width} height={height} aria-hidden>
      {worldLayers && (
        <>
          <Rect width={width} height={height} fill={colors.mapWater} />
          {WORLD_LAYERS.map(layer => (
            <LayerPath
              key={layer.name}
              viewport={viewport}
              layer={layer}
              pathData={worldLayers[layer.name]}
              extent={WORLD_EXTENT}
            />
          ))}
        </>
      )}
      {TILE_LAYERS.flatMap(layer =>
        tiles.map(tile => (
          <LayerPath
            key={`${layer.name}_${createTileKey(tile)}`}
            viewport={viewport}
            layer={layer}
            pathData={layer.name === 'land' ? TILE_OUTLINE : tile.layers[layer.name]}
            x={tile.x / TILE_COUNT}
            y={tile.y / TILE_COUNT}
            size={1 / TILE_COUNT}
            extent={TILE_EXTENT}
          />
        ))
      )}
    </Svg>
  );
});
