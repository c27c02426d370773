import type { Photo } from '@/services/photos/photos.types';
import { DAY_MS, HOUR_MS, type Day } from '@/utils/day';
import { CITIES, type Position } from './cities';
import { dateLegs } from './journey';
import { SAMPLE_JOURNEY } from './load-sample';

const PHOTO_UTC_HOURS = [12.25, 14.5, 17.75, 19.1, 20.4];

function createPhoto(day: Day, utcHour: number, position?: Position): Photo {
  const takenAt = Math.round(day * DAY_MS + utcHour * HOUR_MS);
  return { uri: `sample://${takenAt}`, lat: position?.lat ?? null, lon: position?.lon ?? null, takenAt };
}

/**
 * Creates photos for each day without fixes in the sample history that ends on `lastDay`. Each of those days
 * also has a screenshot, and a travel day has a forwarded photo from Sydney.
 */
export function createSampleCameraRoll(lastDay: Day): Photo[] {
  const legs = dateLegs(SAMPLE_JOURNEY, lastDay);
  const photos: Photo[] = [];
  legs.forEach(({ city, silent, start, end }, index) => {
    if (!silent) return;
    const previousCity = legs[index - 1]?.city ?? city;
    if (previousCity !== city) {
      photos.push(createPhoto(start, 7.5, CITIES[previousCity]), createPhoto(start, 9, CITIES.Sydney));
    }
    for (let day = start; day <= end; day += 1) {
      const utcHours = PHOTO_UTC_HOURS.slice(0, 3 + 2 * (day - start));
      photos.push(
        createPhoto(day, 11),
        ...utcHours.map((utcHour) => createPhoto(day, utcHour, CITIES[city])),
      );
    }
  });
  return photos;
}
