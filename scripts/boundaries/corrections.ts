/** Overrides for positions whose time zone does not determine the country. See docs/boundaries.md. */
import type { Region } from '@/features/geo/types/region.types';
import { toRing } from './geometry/boxes';
import { readCountryOutline } from './sources/countries';
import type { LonLat } from './types';

/** Zones whose country is not the first that the zone table lists for them. */
export const ZONE_COUNTRIES: Record<string, string> = {
  'Europe/Simferopol': 'UA',
  'Etc/UTC': 'AQ',
};

export const ANTARCTIC_LAT = -60;
/** The region for land south of `ANTARCTIC_LAT` that no zone covers. */
export const ANTARCTICA: Region = { country: 'AQ', zone: 'Etc/UTC' };

/** Zones overlap in disputed areas. These have priority, in this order; the rest are ordered by name. */
export const PREFERRED_ZONES = [
  'Asia/Hebron', // The West Bank
  'Asia/Tbilisi', // Abkhazia and South Ossetia
  'Africa/Khartoum', // Abyei and Kafia Kingi
  'Asia/Kolkata', // Kalapani
  'Asia/Thimphu', // Bhutan's border with China
  'America/New_York', // Disputed waters off Maine, which must not count as foreign
];

/** Reassigns to `country` the part of `zone` (default: every zone) that is inside `outline`. */
export interface Split {
  zone?: string;
  outline: LonLat[][];
  /** The outline of the rest of the zone. When set, the zone's outer border takes precedence over `outline`. */
  remainderOutline?: LonLat[][];
  country: string;
}

export const SPLITS: Split[] = [
  // Northern Vietnam, separated along a line through Laos
  {
    zone: 'Asia/Bangkok',
    outline: [
      [
        [102, 19.5],
        [103.5, 19],
        [105, 17.9],
        [106, 16.5],
        [110, 16.5],
        [110, 24],
        [102, 24],
      ],
    ],
    country: 'VN',
  },
  {
    zone: 'Europe/Belgrade',
    outline: readCountryOutline('XK'),
    remainderOutline: readCountryOutline('RS'),
    country: 'XK',
  },
  // Jan Mayen
  { zone: 'Europe/Oslo', outline: [toRing([-11, 70, -6, 72])], country: 'SJ' },
  // Guantánamo Bay
  { zone: 'America/New_York', outline: [toRing([-76, 19, -74, 21])], country: 'CU' },
  { outline: [toRing([-180, -90, 180, ANTARCTIC_LAT])], country: 'AQ' },
];

/** Remote islands that the zones or the coastline lack, or assign to another country. */
export interface Island extends Region {
  name: string;
  position: LonLat;
  /** Set where the default radius would overlap another country's territorial sea. */
  claimRadiusM?: number;
}

export const ISLANDS: Island[] = [
  { name: 'Heard', position: [73.51, -53.09], country: 'HM', zone: 'Indian/Kerguelen' },
  { name: 'McDonald', position: [72.6, -53.04], country: 'HM', zone: 'Indian/Kerguelen' },
  { name: 'Bouvet', position: [3.36, -54.42], country: 'BV', zone: 'Etc/UTC' },
  { name: 'Tromelin', position: [54.523, -15.892], country: 'TF', zone: 'Indian/Reunion' },
  { name: 'Glorioso', position: [47.297, -11.579], country: 'TF', zone: 'Indian/Mayotte' },
  { name: 'Juan de Nova', position: [42.725, -17.055], country: 'TF', zone: 'Indian/Mayotte' },
  { name: 'Bassas da India', position: [39.69, -21.48], country: 'TF', zone: 'Indian/Mayotte' },
  { name: 'Europa', position: [40.363, -22.368], country: 'TF', zone: 'Indian/Mayotte' },
  { name: 'Palmyra', position: [-162.078, 5.885], country: 'UM', zone: 'Pacific/Midway' },
  { name: 'Kingman', position: [-162.37, 6.39], country: 'UM', zone: 'Pacific/Midway' },
  { name: 'Jarvis', position: [-159.997, -0.373], country: 'UM', zone: 'Pacific/Midway' },
  { name: 'Howland', position: [-176.617, 0.807], country: 'UM', zone: 'Etc/GMT+12' },
  { name: 'Baker', position: [-176.479, 0.195], country: 'UM', zone: 'Etc/GMT+12' },
  { name: 'Johnston', position: [-169.533, 16.73], country: 'UM', zone: 'Pacific/Honolulu' },
  { name: 'Navassa', position: [-75.013, 18.403], country: 'UM', zone: 'America/Port-au-Prince' },
  { name: 'Kure', position: [-178.293, 28.393], country: 'US', zone: 'Pacific/Honolulu' },
  { name: 'Isla del Coco', position: [-87.06, 5.53], country: 'CR', zone: 'America/Costa_Rica' },
  { name: 'Clipperton', position: [-109.217, 10.303], country: 'FR', zone: 'Pacific/Pitcairn' },
  { name: 'Ashmore', position: [123.03, -12.26], country: 'AU', zone: 'Australia/Perth' },
  { name: 'Cartier', position: [123.555, -12.531], country: 'AU', zone: 'Australia/Perth' },
  { name: 'Uotsuri', position: [123.475, 25.744], country: 'JP', zone: 'Asia/Tokyo' },
  { name: 'Kuba', position: [123.682, 25.923], country: 'JP', zone: 'Asia/Tokyo' },
  { name: 'Taisho', position: [124.558, 25.922], country: 'JP', zone: 'Asia/Tokyo' },
  { name: 'Bitra', position: [72.185, 11.598], country: 'IN', zone: 'Asia/Kolkata' },
  { name: 'Pedro Cays', position: [-77.76, 17.05], country: 'JM', zone: 'America/Jamaica' },
  {
    name: 'Bogskär',
    position: [20.349, 59.504],
    country: 'AX',
    zone: 'Europe/Mariehamn',
    claimRadiusM: 22_500,
  },
];
