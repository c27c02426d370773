import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, Row, RowGroup, Text } from '@/components/ui';

/** Google Play's prominent disclosure. It must be on screen before any location prompt. */
export function LocationDisclosure(): ReactNode {
  return (
    <>
      <Text variant="prose">
        Daymark collects location data to build your timeline and count your tax and visa days, even when the
        app is closed or not in use.
      </Text>
      <RowGroup>
        <Row
          icon="lock-closed-outline"
          title="It stays on this phone"
          detail="No account, server or cloud copy"
        />
        <Row icon="toggle-outline" title="You’re in control" detail="Pause or delete it at any time" />
      </RowGroup>
    </>
  );
}

interface ConsentProps {
  busy: boolean;
  onAgree: () => void;
  onDecline: () => void;
}

/** Google Play requires accept and decline buttons before the OS prompt. Apple requires one neutral button. */
export function ConsentButtons({ busy, onAgree, onDecline }: ConsentProps): ReactNode {
  if (Platform.OS === 'ios') return <Button label="Continue" busy={busy} onPress={() => onAgree()} />;
  return (
    <>
      <Button label="Agree and continue" busy={busy} onPress={() => onAgree()} />
      <Button label="Not now" variant="link" onPress={() => onDecline()} />
    </>
  );
}
