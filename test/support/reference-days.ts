/** A naive implementation of the rules for points, days and gaps, with no thinning or caching. Home is the US. */
import { getDistance } from 'geolib';

const HOUR_MS = 3_600_000;
const NOT_FOREIGN = [null, 'US', 'PR', 'GU', 'VI', 'AS', 'MP', 'UM', 'AQ'];

const isForeign = (country) => !NOT_FOREIGN.includes(country);

function isFastLeg(from, to, minKilometres, minMetresPerSecond) {
  const metres = getDistance({ lat: from.lat, lon: from.lon }, { lat: to.lat, lon: to.lon });
  const seconds = (to.timestamp - from.timestamp) / 1000;
  return metres > minKilometres * 1000 && metres / seconds >= minMetresPerSecond;
}

/** `previous` is the last counted point before `points[index]`. */
function isStray(previous, points, index) {
  const isElsewhere = (other) => other.country !== points[index].country;
  const firstIndex =
    points.findLastIndex((other, otherIndex) => otherIndex < index && isElsewhere(other)) + 1;
  const nextIndex = points.findIndex((other, otherIndex) => otherIndex > index && isElsewhere(other));
  const [first, last, next] = [points[firstIndex], points[nextIndex - 1], points[nextIndex]];
  if (!previous?.country || previous.country !== next?.country) return false;
  if (next.timestamp - previous.timestamp > 48 * HOUR_MS) return false;

  const isJumpIn = isFastLeg(previous, first, 100, 1300 / 3.6);
  const isJumpOut = isFastLeg(last, next, 100, 1300 / 3.6);
  if (first === last) return isJumpIn || isJumpOut;
  return isJumpIn && isJumpOut && last.timestamp - first.timestamp <= 3 * HOUR_MS;
}

function isAirborne(previous, point, next) {
  if (point.speed !== undefined) return point.speed >= 130;
  if (point.nearAirport || !previous || !next) return false;
  return isFastLeg(previous, point, 50, 130) && isFastLeg(point, next, 50, 130);
}

function reassignVaguePoints(geo, groundPoints) {
  for (const point of groundPoints) {
    const isSeenWithin12Hours = (country, direction) =>
      groundPoints.some((other) => {
        const intervalMs = direction * (other.timestamp - point.timestamp);
        return other.country === country && intervalMs > 0 && intervalMs <= 12 * HOUR_MS;
      });
    const neighbour = geo
      .countriesNear(point.lat, point.lon, point.accuracyM)
      .find((country) => isSeenWithin12Hours(country, -1) && isSeenWithin12Hours(country, 1));
    point.country = neighbour ?? point.country;
  }
}

function getCountedPoints(geo, fixes) {
  const allPoints = fixes.map((fix) => ({
    ...fix,
    country: geo.countryAt(fix.lat, fix.lon),
    nearAirport: geo.isNearAirport(fix.lat, fix.lon),
    day: Math.floor((fix.timestamp + fix.tzOffsetMin * 60_000) / (24 * HOUR_MS)),
  }));
  const points = [];
  allPoints.forEach((point, index) => {
    if (!isStray(points.at(-1), allPoints, index)) points.push(point);
  });
  points.forEach((point, index) => {
    point.airborne = isAirborne(points[index - 1], point, points[index + 1]);
  });
  reassignVaguePoints(
    geo,
    points.filter((point) => !point.airborne),
  );
  return points;
}

function resolveEmptyDay(points, day) {
  const previous = points.findLast((point) => point.day < day);
  const next = points.find((point) => point.day > day);
  const recordedDays = points.map((point) => point.day);
  const previousDay = Math.max(...recordedDays.filter((other) => other < day));
  const nextDay = Math.min(...recordedDays.filter((other) => other > day));
  const emptyDayCount = nextDay - previousDay - 1;

  const isFlight =
    emptyDayCount === 1 && previous.nearAirport && next.nearAirport && previous.country !== next.country;
  const isAssumed =
    emptyDayCount <= 35 &&
    !previous.airborne &&
    !next.airborne &&
    previous.country === next.country &&
    isForeign(next.country);
  return { countries: isAssumed ? [next.country] : [], full: isAssumed, gap: !isAssumed && !isFlight };
}

function resolveRecordedDay(points, day) {
  const dayPoints = points.filter((point) => point.day === day);
  const carriedPoint = points.findLast((point) => point.day === day - 1);
  const visits = [carriedPoint, ...dayPoints].filter((point) => point?.country && !point.airborne);
  const countries = [...new Set(visits.map((point) => point.country))].sort();

  const last = dayPoints.at(-1);
  const previous = points[points.indexOf(dayPoints[0]) - 1];
  const next = points[points.indexOf(last) + 1];
  const isFlightHome = (last.airborne || last.nearAirport) && next !== undefined && !isForeign(next.country);
  const full =
    countries.length > 0 &&
    countries.every(isForeign) &&
    dayPoints.every((point) => isForeign(point.country)) &&
    (previous === undefined || isForeign(previous.country)) &&
    !isFlightHome;
  return { countries, full, gap: false };
}

/** Returns `{ countries, full, gap }` for each of `days`. `fixes` must be sorted by timestamp. */
export function computeReferenceDays(geo, fixes, days) {
  const points = getCountedPoints(geo, fixes);
  return days.map((day) =>
    points.some((point) => point.day === day)
      ? resolveRecordedDay(points, day)
      : resolveEmptyDay(points, day),
  );
}
