import type { ReactNode } from 'react';
import { Banner, Button, useAction } from '@/components/ui';
import { useServices } from '@/providers/services.context';
import { plural } from '@/utils/format';
import type { ScanResult } from '../types/backfill.types';

export function OpenSettingsButton({ variant }: { variant: 'primary' | 'secondary' }): ReactNode {
  const { device } = useServices();
  const openAction = useAction(device.openSystemSettings, 'Open your phone’s Settings and choose Daymark.');
  return <Button label="Open Settings" variant={variant} onPress={() => openAction.run()} />;
}

/** Calls `onEditSelection` once the OS selection editor has been presented. */
export function LimitedAccessBanner({ onEditSelection }: { onEditSelection?: () => void }): ReactNode {
  const { photos } = useServices();
  const editAction = useAction(
    () => photos.editLimitedSelection().then(onEditSelection),
    'Your photos couldn’t be opened. Change Daymark’s photo access in Settings.',
  );
  return (
    <Banner
      tone="accent"
      title="Only the photos you selected"
      message="Daymark has limited access, so it can’t see the rest of your library. Select more, or allow all photos in Settings."
    >
      <Button label="Select more" variant="secondary" onPress={() => editAction.run()} />
      <OpenSettingsButton variant="secondary" />
    </Banner>
  );
}

/** Explains what the OS hid from the scan. `onReset` returns to the first step, for another scan. */
export function AccessBanners({ result, onReset }: { result: ScanResult; onReset: () => void }): ReactNode {
  const withheldCount = result.skipCounts.withheld ?? 0;
  const title = `Your phone hid the location of ${plural(withheldCount, 'photo')}`;
  return (
    <>
      {result.isAccessLimited && <LimitedAccessBanner onEditSelection={onReset} />}
      {withheldCount > 0 && result.source === 'picker' && (
        <Banner
          tone="warning"
          title={title}
          message="The photo picker can remove locations. A scan of your library reads them from the originals."
        >
          <Button label="Scan instead" variant="secondary" onPress={onReset} />
        </Banner>
      )}
      {withheldCount > 0 && result.source === 'library' && (
        <Banner
          tone="warning"
          title={title}
          message="Allow Daymark to see all photos in Settings, then scan again."
        >
          <OpenSettingsButton variant="secondary" />
        </Banner>
      )}
    </>
  );
}
