import type { Atlas, Tile } from '../types/atlas.types';
import type { Size, XY } from '../types/geometry.types';
import type { Camera } from '../types/map.types';
import { getTileZoom, TILE_UNITS } from './atlas-format';
import { OVERSCAN, toViewportPosition } from './camera';

export interface VisibleTile {
  key: string;
  tile: Tile;
  /** The viewport position of the tile's top left corner. */
  origin: XY;
  pointsPerUnit: number;
}

/** Lists the tiles under the viewport and its overscan. Columns wrap at the antimeridian. */
export function getVisibleTiles(atlas: Atlas, camera: Camera, viewport: Size): VisibleTile[] {
  const zoom = getTileZoom(camera.scale);
  const tilesPerSide = 2 ** zoom;
  const halfWidth = (viewport.width / 2 + OVERSCAN) / camera.scale;
  const halfHeight = (viewport.height / 2 + OVERSCAN) / camera.scale;
  const firstColumn = Math.floor((camera.x - halfWidth) * tilesPerSide);
  const lastColumn = Math.floor((camera.x + halfWidth) * tilesPerSide);
  const firstRow = Math.max(0, Math.floor((camera.y - halfHeight) * tilesPerSide));
  const lastRow = Math.min(tilesPerSide - 1, Math.floor((camera.y + halfHeight) * tilesPerSide));

  const tiles: VisibleTile[] = [];
  for (let row = firstRow; row <= lastRow; row += 1) {
    for (let column = firstColumn; column <= lastColumn; column += 1) {
      const wrappedColumn = ((column % tilesPerSide) + tilesPerSide) % tilesPerSide;
      tiles.push({
        key: `${column}/${row}`,
        tile: atlas.getTile(zoom, wrappedColumn, row),
        origin: toViewportPosition({ x: column / tilesPerSide, y: row / tilesPerSide }, camera, viewport),
        pointsPerUnit: camera.scale / tilesPerSide / TILE_UNITS,
      });
    }
  }
  return tiles;
}
