import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow, Flag, IconTile } from '@/components/ui';
import { countryInSentence, countryName, type CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';
import { formatList, formatWeekday, plural } from '@/utils/format';
import type { PhotoDay } from '../types/backfill.types';

interface Props {
  photoDay: PhotoDay;
  today: Day;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

function formatCountries(countries: PhotoDay['countries']): string {
  return countries.map((country) => (country ? countryName(country) : 'At sea or in flight')).join(' · ');
}

function describeWarning({ warning, record }: PhotoDay): string {
  if (warning === 'outlier') return 'Far from the days around it';
  if (!record || record.countries.length === 0) return 'Your history has you in transit';
  return `Your history has you in ${formatList(record.countries.map(countryInSentence))}`;
}

function CountryIcon({
  country,
  size,
}: {
  country: CountryCode | null | undefined;
  size: number;
}): ReactNode {
  return country ? <Flag code={country} size={size} /> : <IconTile name="navigate-outline" size={size} />;
}

/** The flag of a day's only country, or the overlapping flags of its first and last. */
function CountryIcons({ countries }: Pick<PhotoDay, 'countries'>): ReactNode {
  return (
    <View style={styles.icons}>
      {countries.length === 1 ? (
        <CountryIcon country={countries[0]} size={34} />
      ) : (
        <>
          <View style={styles.firstIcon}>
            <CountryIcon country={countries[0]} size={26} />
          </View>
          <View style={styles.lastIcon}>
            <CountryIcon country={countries.at(-1)} size={26} />
          </View>
        </>
      )}
    </View>
  );
}

export function PhotoDayRow({ photoDay, today, isSelected, onChange }: Props): ReactNode {
  const { day, countries, photoCount, warning } = photoDay;
  const summary = `${formatWeekday(day, today)} · ${plural(photoCount, 'photo')}`;
  return (
    <ChoiceRow
      kind="checkbox"
      testID="photo-day"
      leading={<CountryIcons countries={countries} />}
      title={formatCountries(countries)}
      detail={warning ? `${summary}\n${describeWarning(photoDay)}` : summary}
      checked={isSelected}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  icons: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  firstIcon: { position: 'absolute', top: 0, left: 0 },
  lastIcon: { position: 'absolute', right: 0, bottom: 0 },
});
