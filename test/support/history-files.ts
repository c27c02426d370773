export const LISBON = { lat: 38.7077, lon: -9.1466 };
export const NEW_YORK = { lat: 40.7128, lon: -74.006 };
export const SEOUL = { lat: 37.5665, lon: 126.978 };

/** Returns `count` fixes at `position`, `stepMinutes` apart from the ISO time `startTime`. */
export function createFixes(position, startTime, count, stepMinutes) {
  return Array.from({ length: count }, (_, index) => ({
    ...position,
    time: new Date(Date.parse(startTime) + index * stepMinutes * 60_000).toISOString(),
  }));
}

/** Serializes `{ lat, lon, time }` fixes as Takeout's Records.json. Other fields are copied. */
export function toRecordsJson(fixes) {
  const locations = fixes.map(({ lat, lon, time, ...fields }) => ({
    latitudeE7: Math.round(lat * 1e7),
    longitudeE7: Math.round(lon * 1e7),
    timestamp: time,
    ...fields,
  }));
  return JSON.stringify({ locations });
}

export function toGpxPoints(tag, fixes) {
  return fixes
    .map(({ lat, lon, time }) => `<${tag} lat="${lat}" lon="${lon}"><time>${time}</time></${tag}>`)
    .join('');
}

export function toGpxTrack(fixes) {
  return `<trk><trkseg>${toGpxPoints('trkpt', fixes)}</trkseg></trk>`;
}

export function toGpx(fixes) {
  return `<gpx>${toGpxTrack(fixes)}</gpx>`;
}
