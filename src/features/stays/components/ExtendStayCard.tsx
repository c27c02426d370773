import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Card, IconTile, Inline, showToast, Stack, Text, useAction } from '@/components/ui';
import { useCore, useLedger } from '@/features/days/hooks/use-ledger';
import { useSetting } from '@/features/settings/hooks/use-settings';
import { countryInSentence } from '@/utils/countries';
import { dayAt, rangeLength } from '@/utils/day';
import { formatDay, plural } from '@/utils/format';
import { useStays } from '../hooks/use-stays';
import { extendStay } from '../services/stay.service';
import { extensionOf, type Extension } from '../utils/extension';

/** Lets someone with no recent record bring their current stay up to today. */
export function ExtendStayCard(): ReactNode {
  const navigation = useNavigation();
  const core = useCore();
  const ledger = useLedger();
  const trackingOn = useSetting('trackingOn');
  const { value: stays } = useStays();
  const extend = useAction(async (days: Extension) =>
    showToast('Stay extended to today', await extendStay(core, days)),
  );

  const dateAt = (instant: number): number => dayAt(instant, core.clock.readZone()(instant));
  const extension = stays && extensionOf(ledger, stays, { trackingOn, dateAt });
  if (!extension) return null;
  const { country, start, end } = extension;
  return (
    <Card testID="extend-stay">
      <Inline>
        <IconTile name="today-outline" />
        <Stack gap={1} grow>
          <Text variant="label">{`Still in ${countryInSentence(country)}?`}</Text>
          <Text variant="detail">
            {start === end
              ? 'Add today to your stay.'
              : `Add the ${plural(rangeLength(extension), 'day')} from ${formatDay(start, end)} to today.`}
          </Text>
        </Stack>
      </Inline>
      <Inline gap={8} align="stretch" wrap>
        <Button
          grow
          label="Extend to today"
          variant="tinted"
          busy={extend.busy}
          onPress={() => extend.run(extension)}
        />
        <Button
          grow
          label="I’ve moved on"
          variant="secondary"
          onPress={() => navigation.navigate('Review')}
        />
      </Inline>
    </Card>
  );
}
