import { geoInterpolate } from 'd3-geo';
import { DAY_MS, dayAt, fromIso, HOUR_MS, MINUTE_MS } from '@/utils/day';
import { createZoneOffsetReader } from '@/utils/zone-offset';

const defineStop = (latitude, longitude, timeZone) => ({
  latitude,
  longitude,
  getOffset: createZoneOffsetReader(timeZone),
});

/** Airports, except for the two ferry ports and Tijuana. */
const STOPS = {
  newYork: defineStop(40.641, -73.778, 'America/New_York'),
  lisbon: defineStop(38.774, -9.134, 'Europe/Lisbon'),
  madrid: defineStop(40.472, -3.563, 'Europe/Madrid'),
  berlin: defineStop(52.367, 13.503, 'Europe/Berlin'),
  ijmuiden: defineStop(52.46, 4.59, 'Europe/Amsterdam'),
  newcastle: defineStop(54.99, -1.45, 'Europe/London'),
  london: defineStop(51.47, -0.454, 'Europe/London'),
  bangkok: defineStop(13.69, 100.75, 'Asia/Bangkok'),
  sydney: defineStop(-33.94, 151.175, 'Australia/Sydney'),
  losAngeles: defineStop(33.942, -118.408, 'America/Los_Angeles'),
  tijuana: defineStop(32.51, -117.05, 'America/Tijuana'),
  tokyo: defineStop(35.549, 139.78, 'Asia/Tokyo'),
};

export const START_COORDS = { latitude: STOPS.newYork.latitude, longitude: STOPS.newYork.longitude };
const START_TIME = Date.parse('2026-01-01T07:00-05:00');
export const END_TIME = Date.parse('2027-01-01T08:00+09:00');

/** The fields that a reading has en route. In airplane mode there are no readings. */
const SURFACE = { speed: 20 };
const FLIGHT = { speed: 240, altitude: 11_000 };
const AIRPLANE_MODE = null;

/** Destination, transport, departure and arrival. */
const LEGS = [
  [STOPS.lisbon, FLIGHT, '2026-01-10T19:00-05:00', '2026-01-11T06:45+00:00'],
  [STOPS.madrid, SURFACE, '2026-02-27T09:00+00:00', '2026-02-27T17:00+01:00'],
  // Overflies France.
  [STOPS.berlin, FLIGHT, '2026-03-01T11:00+01:00', '2026-03-01T14:00+01:00'],
  [STOPS.ijmuiden, SURFACE, '2026-04-10T09:00+02:00', '2026-04-10T16:00+02:00'],
  // An overnight ferry through international waters.
  [STOPS.newcastle, SURFACE, '2026-04-14T17:30+02:00', '2026-04-15T09:15+01:00'],
  [STOPS.london, SURFACE, '2026-04-20T10:00+01:00', '2026-04-20T15:00+01:00'],
  [STOPS.bangkok, AIRPLANE_MODE, '2026-05-20T12:00+01:00', '2026-05-21T06:00+07:00'],
  [STOPS.sydney, AIRPLANE_MODE, '2026-07-01T08:00+07:00', '2026-07-01T20:30+10:00'],
  // Crosses the date line eastward, and lands at an earlier local time than it departed.
  [STOPS.losAngeles, AIRPLANE_MODE, '2026-07-31T10:00+10:00', '2026-07-31T06:30-07:00'],
  [STOPS.tijuana, SURFACE, '2026-08-05T10:00-07:00', '2026-08-05T13:00-07:00'],
  // Falls within REVOKED_PERIOD.
  [STOPS.losAngeles, SURFACE, '2026-09-10T10:00-07:00', '2026-09-10T13:00-07:00'],
  // Crosses the date line westward, which skips September 23.
  [STOPS.sydney, AIRPLANE_MODE, '2026-09-22T22:30-07:00', '2026-09-24T06:30+10:00'],
  [STOPS.tokyo, AIRPLANE_MODE, '2026-11-01T09:00+11:00', '2026-11-01T16:45+09:00'],
];

export const REVOKED_PERIOD = { start: fromIso('2026-09-01'), end: fromIso('2026-09-19') };
/** The device is stationary and offline in Lisbon. */
const STATIONARY_PERIOD = { start: fromIso('2026-02-01'), end: fromIso('2026-02-21') };

export const isWithin = (day, { start, end }) => day >= start && day <= end;

/** The device's state at one instant. Its clock is in the time zone of `zoneStop`. */
function createSample(timestamp, coords, zoneStop, extraFields = {}) {
  const offsetMin = zoneStop.getOffset(timestamp);
  return { timestamp, coords, offsetMin, day: dayAt(timestamp, offsetMin), isOnline: true, ...extraFields };
}

function createNoiseSample(time, latitude, longitude, accuracy, zoneStop) {
  return createSample(Date.parse(time), { latitude, longitude, accuracy }, zoneStop, { isNoise: true });
}

const NOISE_SAMPLES = [
  // A Wi-Fi access point that is registered in Kansas.
  createNoiseSample('2026-06-03T11:00+07:00', 39.0, -98.0, 30, STOPS.bangkok),
  createNoiseSample('2026-06-08T11:00+07:00', 0, 0, 30, STOPS.bangkok),
  createNoiseSample('2026-06-13T11:00+07:00', 11.55, 104.92, -1, STOPS.bangkok),
  // A cell tower on the US side of the border.
  createNoiseSample('2026-08-12T11:00-07:00', 32.553, -117.05, 3000, STOPS.tijuana),
];

const BORDER_CROSSING_SAMPLES = [
  createSample(Date.parse('2026-08-20T11:00-07:00'), { latitude: 32.56, longitude: -117.05 }, STOPS.tijuana),
  createSample(Date.parse('2026-08-20T11:30-07:00'), { latitude: 32.57, longitude: -117.05 }, STOPS.tijuana),
];

/** A position `stepCount` steps of about 670 m north of `stop`, so each step exceeds the distance filter. */
function getCoordsNear({ latitude, longitude }, stepCount) {
  return { latitude: latitude + stepCount * 0.006, longitude };
}

function createStaySamples(stop, arrival, departure) {
  const samples = [];
  for (let day = dayAt(arrival, 0) - 1; day <= dayAt(departure, 0) + 1; day += 1) {
    const isStationary = isWithin(day, STATIONARY_PERIOD);
    const midnight = day * DAY_MS - stop.getOffset(day * DAY_MS) * MINUTE_MS;
    for (const [index, hour] of [9, 14, 20].entries()) {
      const coords = getCoordsNear(stop, isStationary ? 3 : index + 1);
      samples.push(createSample(midnight + hour * HOUR_MS, coords, stop, { isOnline: !isStationary }));
    }
  }
  return samples.filter(
    ({ timestamp }) => timestamp > arrival + 2 * HOUR_MS && timestamp < departure - HOUR_MS,
  );
}

function createLegSamples(origin, destination, transport, departure, arrival) {
  const interpolate = geoInterpolate(
    [origin.longitude, origin.latitude],
    [destination.longitude, destination.latitude],
  );
  const samples = [
    createSample(departure - 30 * MINUTE_MS, getCoordsNear(origin, -1), origin),
    createSample(departure, getCoordsNear(origin, 0), origin),
  ];
  for (let timestamp = departure + HOUR_MS; timestamp < arrival; timestamp += HOUR_MS) {
    const [longitude, latitude] = interpolate((timestamp - departure) / (arrival - departure));
    const coords = transport && { latitude, longitude, ...transport };
    samples.push(createSample(timestamp, coords, origin, { isOnline: false }));
  }
  // The device keeps the origin's time zone for the first hour after arrival.
  for (const [index, zoneStop] of [origin, origin, destination, destination].entries()) {
    samples.push(
      createSample(arrival + index * 30 * MINUTE_MS, getCoordsNear(destination, -index), zoneStop),
    );
  }
  return samples;
}

/** The device's true state throughout 2026, ordered by time. */
export function createYearSamples() {
  const samples = [...NOISE_SAMPLES, ...BORDER_CROSSING_SAMPLES];
  let origin = STOPS.newYork;
  let previousArrival = START_TIME;
  for (const [destination, transport, departureTime, arrivalTime] of LEGS) {
    const [departure, arrival] = [Date.parse(departureTime), Date.parse(arrivalTime)];
    samples.push(...createStaySamples(origin, previousArrival, departure));
    samples.push(...createLegSamples(origin, destination, transport, departure, arrival));
    origin = destination;
    previousArrival = arrival;
  }
  samples.push(...createStaySamples(origin, previousArrival, END_TIME));
  return samples.sort((a, b) => a.timestamp - b.timestamp);
}
