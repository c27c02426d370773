import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { getMapColors } from '@/theme/map-colors';
import { useTheme } from '@/theme/use-theme';
import type { TileDrawing } from '../types/map.types';
import { toOutlinePath } from '../utils/atlas-format';

interface ShapesProps {
  tiles: readonly TileDrawing[];
  pathName: 'landPath' | 'selectedPath' | 'lakePath';
  fill: string;
  stroke: string;
  strokeWidth: number;
}

function formatTransform({ origin, pointsPerUnit }: TileDrawing): string {
  return `translate(${origin.x} ${origin.y}) scale(${pointsPerUnit})`;
}

/** Draws every fill before any outline, because neighbouring tiles overlap. */
function Shapes({ tiles, pathName, fill, stroke, strokeWidth }: ShapesProps): ReactNode {
  const nonEmptyTiles = tiles.filter((tile) => tile[pathName] !== '');
  return (
    <G>
      {nonEmptyTiles.map((tile) => (
        <Path key={tile.key} transform={formatTransform(tile)} d={tile[pathName]} fill={fill} />
      ))}
      {nonEmptyTiles.map((tile) => (
        <Path
          key={tile.key}
          transform={formatTransform(tile)}
          d={toOutlinePath(tile[pathName])}
          fill="none"
          stroke={stroke}
          strokeWidth={strokeWidth / tile.pointsPerUnit}
          strokeLinejoin="bevel"
        />
      ))}
    </G>
  );
}

export function LandLayer({ tiles }: { tiles: readonly TileDrawing[] }): ReactNode {
  const { water, land, outline, selectedLand, selectedOutline } = getMapColors(useTheme());
  return (
    <>
      <Shapes tiles={tiles} pathName="landPath" fill={land} stroke={outline} strokeWidth={0.8} />
      <Shapes
        tiles={tiles}
        pathName="selectedPath"
        fill={selectedLand}
        stroke={selectedOutline}
        strokeWidth={1}
      />
      <Shapes tiles={tiles} pathName="lakePath" fill={water} stroke={outline} strokeWidth={0.6} />
    </>
  );
}
