import type { ReactNode } from 'react';
import { Section } from '@/components/ui';
import { countryInSentence } from '@/utils/countries';
import { plural } from '@/utils/format';
import type { ResidenceFiling } from '../types/filing.types';
import { TripRows } from './TripRows';

export function TripsAwaySection({
  filing: { residence, tripsAway },
}: {
  filing: ResidenceFiling;
}): ReactNode {
  if (!residence || tripsAway.length === 0) return null;
  return (
    <Section
      caption={`Away from ${countryInSentence(residence.country)}`}
      aside={plural(tripsAway.length, 'trip')}
    >
      <TripRows trips={tripsAway} />
    </Section>
  );
}
