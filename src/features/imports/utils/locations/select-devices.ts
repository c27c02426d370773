import type { Point } from '@/features/days/types/point.types';
import { dateOf } from '@/features/days/utils/place-fix';
import { countryName, type CountryCode } from '@/utils/countries';
import { overlap, rangeLength, type DayRange } from '@/utils/day';
import { formatList, formatRange, plural } from '@/utils/format';
import type { AskQuestion, Choice } from '../../types/import.types';
import type { DevicePoints } from '../../types/location-reader.types';

interface DeviceSummary extends DevicePoints {
  range: DayRange;
  countries: CountryCode[];
}

const FORM_FACTOR_LABELS = new Map([
  ['PHONE', 'Phone'],
  ['TABLET', 'Tablet'],
  ['DESKTOP', 'Computer'],
]);
/** An old phone and its replacement often both record for a few days. */
const MAX_OVERLAP_DAYS = 3;
const MAX_OVERLAP_FRACTION = 0.1;

function summarizeDevice({ device, points }: DevicePoints): DeviceSummary {
  const countries = new Set<CountryCode>();
  for (const { verdict, countryCode } of points) {
    if (verdict === 'counted' && countryCode) countries.add(countryCode);
  }
  const range = {
    start: dateOf(points[0] as Point, 'device'),
    end: dateOf(points.at(-1) as Point, 'device'),
  };
  return { device, points, range, countries: [...countries] };
}

const getFormFactorLabel = ({ device }: DeviceSummary): string =>
  FORM_FACTOR_LABELS.get(device.formFactor) ?? 'Device';

/** Returns "Phone", or "Phone 2" when `allDevices` has several of that form factor. */
function getDeviceLabel(summary: DeviceSummary, allDevices: readonly DeviceSummary[]): string {
  const label = getFormFactorLabel(summary);
  const similarDevices = allDevices.filter((other) => getFormFactorLabel(other) === label);
  return similarDevices.length > 1 ? `${label} ${similarDevices.indexOf(summary) + 1}` : label;
}

function toChoice({ device, range, countries }: DeviceSummary, title: string): Choice {
  const countriesText =
    countries.length > 2
      ? plural(countries.length, 'country', 'countries')
      : formatList(countries.map(countryName));
  return {
    value: device.tag,
    title,
    detail: `${formatRange(range)}\n${countriesText}`.trim(),
  };
}

/** Selects the first device, and each later one whose dates barely overlap those already selected. */
function getDefaultDevices(rankedDevices: readonly DeviceSummary[]): DeviceSummary[] {
  const selected: DeviceSummary[] = [];
  for (const candidate of rankedDevices) {
    const maxOverlap = Math.min(MAX_OVERLAP_DAYS, rangeLength(candidate.range) * MAX_OVERLAP_FRACTION);
    if (selected.every(({ range }) => rangeLength(overlap(range, candidate.range)) <= maxOverlap)) {
      selected.push(candidate);
    }
  }
  return selected;
}

/** Asks which devices to import when there are several, because a tablet left at home would void every day abroad. */
export async function selectDevicePoints(
  devices: readonly DevicePoints[],
  askQuestion: AskQuestion,
): Promise<Point[]> {
  const taggedCount = devices.filter(({ device }) => device.tag !== '').length;
  if (taggedCount < 2) return devices.flatMap(({ points }) => points);

  const rankedDevices = devices
    .map(summarizeDevice)
    .sort((a, b) => b.countries.length - a.countries.length || b.points.length - a.points.length);
  const selectedTags = await askQuestion({
    kind: 'multiple',
    title: 'Which devices did you carry?',
    detail: `This history mixes ${rankedDevices.length} devices. Leave out any that stayed behind or that someone else used.`,
    choices: rankedDevices.map((summary) => toChoice(summary, getDeviceLabel(summary, rankedDevices))),
    defaultValues: getDefaultDevices(rankedDevices).map(({ device }) => device.tag),
  });
  return rankedDevices
    .filter(({ device }) => selectedTags.includes(device.tag))
    .flatMap(({ points }) => points);
}
