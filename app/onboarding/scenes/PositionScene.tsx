import { geoMercator } from 'd3-geo';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { Flag } from '@/components/ui';
import { useCore } from '@/features/days/hooks/use-ledger';
import type { Geo } from '@/features/geo/types/geo.types';
import { SCENE_COLORS } from '@/theme/scene-colors';
import { memoize } from '@/utils/memoize';
import { toSvgPath, sampleLandDots } from './land-dots';
import { Scene, SceneNote } from './Scene';

const SIZE = { width: 350, height: 230 };
const MARKER = { cx: 104, cy: 128 };

const projection = geoMercator().center([-9.15, 38.72]).scale(860).translate([MARKER.cx, MARKER.cy]);

/** The radius falls to 0 toward the edges, so the map shows no hard border at any panel size. */
const getLandDots = memoize((geo: Geo) => {
  const getRadius = (x: number, y: number): number =>
    2.1 * (1 - ((2 * x) / SIZE.width - 1) ** 4 - ((2 * y) / SIZE.height - 1) ** 4);
  return sampleLandDots(geo, projection, { ...SIZE, spacing: 6.2, getRadius });
});

/** A position marker in Lisbon and the resulting day in Portugal. */
export function PositionScene(): ReactNode {
  const { land, highlight, ocean } = SCENE_COLORS;
  const dots = getLandDots(useCore().geo);
  return (
    <Scene {...SIZE}>
      <Svg {...SIZE}>
        {[76, 50, 26].map((r) => (
          <Circle
            key={r}
            {...MARKER}
            r={r}
            fill={land}
            fillOpacity={0.07}
            stroke={land}
            strokeOpacity={0.16}
          />
        ))}
        <Path d={toSvgPath(dots)} fill={land} opacity={0.45} />
        <Path d={toSvgPath(dots.filter((dot) => dot.country === 'PT'))} fill={highlight} />
        <Circle {...MARKER} r={9} fill={ocean[1]} stroke={land} strokeWidth={4} />
      </Svg>
      <SceneNote
        style={{ right: 16, bottom: 18 }}
        title="Portugal"
        detail="Day 20 of this stay"
        leading={<Flag code="PT" size={36} />}
      />
    </Scene>
  );
}
