/** Compares the app's lookup with the country that GeoNames and OurAirports record for each place. */
import { loadGeo } from '@/features/geo/services/geo.service';
import type { Geo } from '@/features/geo/types/geo.types';
import { nodeAssets } from '../../dev/node/assets';
import { type Place, readAirports, readCities } from './sources/places';

function printAccuracy(geo: Geo, title: string, places: Place[]): void {
  const mismatches = places
    .map(({ name, country, position: [lon, lat] }) => ({
      name,
      expected: country,
      actual: geo.countryAt(lat, lon) ?? '-',
    }))
    .filter(({ expected, actual }) => expected !== actual);
  console.log(`${title}: ${places.length - mismatches.length} of ${places.length} match`);
  for (const { name, expected, actual } of mismatches) {
    console.log(`  expected ${expected}, actual ${actual}: ${name}`);
  }
}

async function main(): Promise<void> {
  const geo = await loadGeo(nodeAssets);
  printAccuracy(geo, 'GeoNames cities', readCities());
  printAccuracy(geo, 'OurAirports airports', await readAirports());
}

void main();
