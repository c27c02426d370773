import type { Geo } from '@/features/geo/types/geo.types';
import { projectPosition } from '@/features/map/utils/projection';
import type { NamedPosition } from './cities';

type Anchor = [lat: number, lon: number, minScale: number];

/** Oceans have extra anchors near coasts, so that a view of one country includes the name. */
// prettier-ignore
const SEA_ANCHORS: Record<string, Anchor[]> = {
  'Atlantic Ocean': [[30, -42, 600], [-22, -14, 700], [40, -12.2, 7500], [53, -16, 3600], [36, -69, 3000], [-26, -41, 3000], [-31, 11, 3000]],
  'Pacific Ocean': [[8, -150, 300], [25, 165, 600], [35, -127, 3000], [14, -106, 2000], [-28, -79, 2200], [31, 143, 3000], [-39, -176, 3000]],
  'Indian Ocean': [[-18, 78, 500], [3, 79, 3000], [-12, 111, 2400], [-6, 45, 3000]],
  'Arctic Ocean': [[80, -160, 500]],
  'Southern Ocean': [[-62, 60, 500], [-64, -130, 500]],
  'Mediterranean Sea': [[34.6, 19, 2600], [38.6, 6, 7000], [33.2, 30, 5000]],
  'Tyrrhenian Sea': [[39.8, 12.4, 7000]],
  'Adriatic Sea': [[43.4, 14.7, 16000]],
  'Ionian Sea': [[37.8, 18.6, 6500]],
  'Black Sea': [[43.2, 34, 2200]],
  'Baltic Sea': [[55.9, 18.6, 5600]],
  'North Sea': [[56.2, 3, 2800]],
  'Norwegian Sea': [[67.5, 2, 1900]],
  'Celtic Sea': [[50, -8.6, 5000]],
  'Bay of Biscay': [[45.2, -5, 4800]],
  'Red Sea': [[20, 38.8, 7000]],
  'Arabian Sea': [[15, 64, 1700]],
  'Bay of Bengal': [[14, 87.5, 2600]],
  'Andaman Sea': [[10.5, 95.8, 6000]],
  'Gulf of Thailand': [[9.4, 102, 9000]],
  'South China Sea': [[14.5, 114.4, 3800]],
  'East China Sea': [[29, 125.6, 5000]],
  'Yellow Sea': [[35.4, 123.4, 5000]],
  'Philippine Sea': [[18, 132, 1900]],
  'Java Sea': [[-4.9, 111, 4000]],
  'Coral Sea': [[-14.5, 155, 1800]],
  'Tasman Sea': [[-38, 161, 1500]],
  'Bering Sea': [[57.5, -178, 1200]],
  'Caribbean Sea': [[14.8, -75, 2200]],
  'Gulf of Guinea': [[2.5, 2, 3000]],
};

/** Throws if an anchor is not in international waters according to `geo`. */
export function readSeas(geo: Geo): NamedPosition[] {
  return Object.entries(SEA_ANCHORS).flatMap(([name, anchors]) =>
    anchors.map(([lat, lon, minScale], index) => {
      const country = geo.countryAt(lat, lon);
      if (country !== null) throw new Error(`Anchor ${index} of "${name}" is in country ${country}.`);
      return { name, minScale, ...projectPosition(lat, lon) };
    }),
  );
}
