import type { ReactNode } from 'react';
import { Button, Chip, Inline, Section } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { plural } from '@/utils/format';
import { addPhotoFiles, usePhotoLibrary } from '../browser/photos';
import { createSampleCameraRoll } from '../sample/camera-roll';
import { SAMPLE_JOURNEY } from '../sample/load-sample';

const ACCESS_OPTIONS = [
  { label: 'Ask for access', access: 'undetermined' },
  { label: 'No access', access: 'denied' },
  { label: 'Limited access', access: 'limited' },
  { label: 'Full access', access: 'full' },
] as const;

const SAMPLE_DAY_COUNT = SAMPLE_JOURNEY.reduce((sum, leg) => sum + leg.days, 0);
const SLOW_PAGE_DELAY_MS = 3000;

export function PhotosSection(): ReactNode {
  const { firstDay, today } = useLedger();
  const library = usePhotoLibrary();
  const hasSample = library.samplePhotos.length > 0;

  function toggleSample(): void {
    // The clock may have advanced since the sample history was loaded.
    const lastDay = Math.min(today, firstDay + SAMPLE_DAY_COUNT - 1);
    usePhotoLibrary.setState({ samplePhotos: hasSample ? [] : createSampleCameraRoll(lastDay) });
  }

  return (
    <Section
      caption="Photo library"
      aside={plural(library.samplePhotos.length + library.addedPhotos.length, 'photo')}
      footnote="The sample camera roll covers the sample history’s gaps. Limited access sees only the files you add."
    >
      <Inline gap={8} wrap>
        <Button
          grow
          label={hasSample ? 'Remove sample camera roll' : 'Load sample camera roll'}
          variant="tinted"
          onPress={toggleSample}
        />
        <Button grow label="Add JPEG files" variant="secondary" onPress={addPhotoFiles} />
      </Inline>
      <Inline gap={8} wrap>
        {ACCESS_OPTIONS.map(({ label, access }) => (
          <Chip
            key={access}
            label={label}
            selected={library.access === access}
            onPress={() => usePhotoLibrary.setState({ access })}
          />
        ))}
        <Chip
          role="checkbox"
          label="Withhold locations"
          selected={library.withholdsLocations}
          onPress={() => usePhotoLibrary.setState({ withholdsLocations: !library.withholdsLocations })}
        />
        <Chip
          role="checkbox"
          label="Read slowly"
          selected={library.pageDelayMs > 0}
          onPress={() =>
            usePhotoLibrary.setState({ pageDelayMs: library.pageDelayMs > 0 ? 0 : SLOW_PAGE_DELAY_MS })
          }
        />
        <Chip
          role="checkbox"
          label="Fail to read"
          selected={library.failsToRead}
          onPress={() => usePhotoLibrary.setState({ failsToRead: !library.failsToRead })}
        />
      </Inline>
    </Section>
  );
}
