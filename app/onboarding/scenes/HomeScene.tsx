import { geoEquirectangular } from 'd3-geo';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Flag } from '@/components/ui';
import { useCore } from '@/features/days/hooks/use-ledger';
import { isForeign } from '@/features/days/utils/foreign';
import type { Geo } from '@/features/geo/types/geo.types';
import { SCENE_COLORS } from '@/theme/scene-colors';
import { countryName, type CountryCode } from '@/utils/countries';
import { memoize } from '@/utils/memoize';
import { toSvgPath, sampleLandDots } from './land-dots';
import { Scene, SceneNote } from './Scene';

const SIZE = { width: 350, height: 220 };
const MAP = { width: 330, top: 16, bottom: 146 };

const projection = geoEquirectangular()
  .rotate([-11, 0])
  .scale(MAP.width / (2 * Math.PI))
  .translate([SIZE.width / 2, 92]);

const getLandDots = memoize((geo: Geo) => {
  const getRadius = (x: number, y: number): number =>
    Math.abs(2 * x - SIZE.width) < MAP.width && y > MAP.top && y < MAP.bottom ? 1.35 : 0;
  return sampleLandDots(geo, projection, { ...SIZE, spacing: 4, getRadius });
});

/** A world map that highlights the countries that are not foreign to `home`. */
export function HomeScene({ home }: { home: CountryCode }): ReactNode {
  const dots = getLandDots(useCore().geo);
  return (
    <Scene {...SIZE}>
      <Svg {...SIZE}>
        <Path d={toSvgPath(dots)} fill={SCENE_COLORS.land} opacity={0.5} />
        <Path
          d={toSvgPath(dots.filter((dot) => !isForeign(dot.country, home)))}
          fill={SCENE_COLORS.highlight}
        />
      </Svg>
      <SceneNote
        style={{ bottom: 14, alignSelf: 'center', maxWidth: 300 }}
        title={countryName(home)}
        detail="Days here don’t count"
        leading={<Flag code={home} size={36} />}
      />
    </Scene>
  );
}
