import type { Assets } from '@/services/assets/assets.types';
import type { Geo } from '../types/geo.types';
import { Airports } from './airports';
import { Boundaries } from './boundaries';
import { getNauticalOffset, ZoneOffsets } from './zone-offsets';

export async function loadGeo(assets: Assets): Promise<Geo> {
  const [boundaryBytes, airportBytes] = await Promise.all([
    assets.read('geo/boundaries.bin'),
    assets.read('geo/airports.bin'),
  ]);
  const boundaries = new Boundaries(boundaryBytes);
  const airports = new Airports(airportBytes);
  const offsets = new ZoneOffsets();

  return {
    countryAt: (lat, lon) => boundaries.regionAt(lat, lon)?.country ?? null,
    countriesNear: (lat, lon, radiusM) => boundaries.countriesNear(lat, lon, radiusM),
    offsetAt(lat, lon, instant) {
      const region = boundaries.regionAt(lat, lon);
      return (region && offsets.getOffset(region.zone, instant)) ?? getNauticalOffset(lon);
    },
    isNearAirport: (lat, lon) => airports.isNear(lat, lon),
  };
}
