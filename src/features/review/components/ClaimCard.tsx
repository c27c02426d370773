import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Card, IconTile, Inline, showToast, Stack, Text, useAction } from '@/components/ui';
import { useCore, useLedger } from '@/features/days/hooks/use-ledger';
import { editDay } from '@/features/days/services/day-edit.service';
import type { DayRecord } from '@/features/days/types/day.types';
import { CLAIM_CONDITIONS, explainDay } from '@/features/days/utils/explain-day';
import { countryName } from '@/utils/countries';
import { toIso } from '@/utils/day';
import { formatDay, formatWeekday } from '@/utils/format';

/** A day that Daymark leaves uncounted but the IRS may allow. */
export function ClaimCard({ record }: { record: DayRecord }): ReactNode {
  const navigation = useNavigation();
  const core = useCore();
  const ledger = useLedger();
  const { day, claim, countries } = record;
  const count = useAction(async () =>
    showToast(`${formatDay(day, ledger.today)} now counts`, await editDay(core, day, { claimed: true })),
  );
  return (
    <Card testID="claim">
      <Inline>
        <IconTile name={record.reason === 'at-sea' ? 'boat-outline' : 'airplane-outline'} />
        <Stack gap={0} grow>
          <Text variant="subtitle">{formatWeekday(day, ledger.today)}</Text>
          <Text variant="detail">{countries.map(countryName).join(' → ') || 'In transit'}</Text>
        </Stack>
      </Inline>
      <Text>
        {explainDay(ledger, record)} {claim && CLAIM_CONDITIONS[claim]}
      </Text>
      <Inline gap={8} wrap>
        <Button label="Count this day" variant="tinted" grow onPress={() => count.run()} />
        <Button
          label="See the day"
          variant="secondary"
          grow
          onPress={() => navigation.navigate('Day', { date: toIso(day) })}
        />
      </Inline>
    </Card>
  );
}
