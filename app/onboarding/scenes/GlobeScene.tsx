import { geoOrthographic } from 'd3-geo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { Flag, Icon, ProgressRing } from '@/components/ui';
import { useCore } from '@/features/days/hooks/use-ledger';
import type { Geo } from '@/features/geo/types/geo.types';
import { SCENE_COLORS } from '@/theme/scene-colors';
import { memoize } from '@/utils/memoize';
import { toSvgPath, sampleLandDots, type LonLat } from './land-dots';
import { Scene, SceneNote } from './Scene';

const SIZE = { width: 350, height: 400 };
const GLOBE = { cx: 175, cy: 200, r: 152 };
const PIN_SIZE = 32;

const projection = geoOrthographic().rotate([42, -24]).scale(GLOBE.r).translate([GLOBE.cx, GLOBE.cy]);

function projectStop(country: string, lonLat: LonLat): { country: string; x: number; y: number } {
  const [x, y] = projection(lonLat) ?? [0, 0];
  return { country, x, y };
}

const STOPS = [
  projectStop('US', [-84, 38]),
  projectStop('DE', [11, 51]),
  projectStop('PT', [-9, 37]),
  projectStop('BR', [-44, -9]),
  projectStop('CO', [-74, 5]),
];

/** Each leg is a quadratic curve whose control point lies to the left of its midpoint. */
const ROUTE_PATH = STOPS.map(({ x, y }, index) => {
  const from = STOPS[index - 1];
  if (!from) return `M${x} ${y}`;
  return `Q${(from.x + x) / 2 + (y - from.y) / 4} ${(from.y + y) / 2 - (x - from.x) / 4} ${x} ${y}`;
}).join('');

const getLandPath = memoize((geo: Geo) => {
  const getRadius = (x: number, y: number): number => {
    const distance = Math.hypot(x - GLOBE.cx, y - GLOBE.cy) / GLOBE.r;
    return distance < 0.99 ? 1.75 - distance ** 3 : 0;
  };
  return toSvgPath(sampleLandDots(geo, projection, { ...SIZE, spacing: 5.2, getRadius }));
});

/** A route around the Atlantic, with an example of the 330-day count and of a visa count. */
export function GlobeScene(): ReactNode {
  const { land, highlight, ocean } = SCENE_COLORS;
  return (
    <Scene {...SIZE}>
      <Svg {...SIZE}>
        <Defs>
          <RadialGradient id="ocean" cx="32%" cy="24%" r="85%">
            <Stop offset={0} stopColor={ocean[0]} />
            <Stop offset={1} stopColor={ocean[1]} />
          </RadialGradient>
        </Defs>
        <Circle {...GLOBE} r={GLOBE.r + 20} fill={land} opacity={0.05} />
        <Circle {...GLOBE} r={GLOBE.r + 9} fill={land} opacity={0.08} />
        <Circle {...GLOBE} fill="url(#ocean)" />
        <Path d={getLandPath(useCore().geo)} fill={land} opacity={0.72} />
        <Path d={ROUTE_PATH} fill="none" stroke={highlight} strokeWidth={2.5} strokeLinecap="round" />
      </Svg>
      {STOPS.map(({ country, x, y }) => (
        <View key={country} style={[styles.pin, { left: x - PIN_SIZE / 2, top: y - PIN_SIZE / 2 }]}>
          <Flag code={country} size={PIN_SIZE - 5} />
        </View>
      ))}
      <SceneNote
        style={{ left: 16, top: 18 }}
        title="305 of 330 days"
        detail="25 to go"
        leading={
          <ProgressRing value={305} max={330} size={38}>
            <Icon name="earth" size={18} color="accent" />
          </ProgressRing>
        }
      />
      <SceneNote
        style={{ right: 16, bottom: 18 }}
        title="Schengen Area"
        detail="12 days left"
        leading={<Flag code="EU" size={36} />}
      />
    </Scene>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    padding: 2.5,
    borderRadius: PIN_SIZE / 2,
    backgroundColor: SCENE_COLORS.land,
    boxShadow: SCENE_COLORS.shadow,
  },
});
