import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  DatePicker,
  Flag,
  GapTile,
  Inline,
  showToast,
  Stack,
  Text,
  useAction,
} from '@/components/ui';
import { useCore, useLedger } from '@/features/days/hooks/use-ledger';
import { addStays, type StayDraft } from '@/features/stays/services/stay.service';
import { countryInSentence, countryName, type CountryCode } from '@/utils/countries';
import { rangeLength, toIso, type DayRange } from '@/utils/day';
import { formatRange, plural } from '@/utils/format';
import { describeGap, describeMoveDay, getStaysForMove, getStaysWithoutMove } from '../utils/gap-fills';

function Neighbour({ side, country }: { side: string; country: CountryCode | null }): ReactNode {
  return (
    <Inline gap={8} style={styles.shrink}>
      {country && <Flag code={country} size={26} />}
      <Stack gap={0} style={styles.shrink}>
        <Text variant="small">{side}</Text>
        <Text variant="bodyStrong">{country ? countryName(country) : 'No country'}</Text>
      </Stack>
    </Inline>
  );
}

/** One run of gap days, and the quick ways to fill it. */
export function GapCard({ range }: { range: DayRange }): ReactNode {
  const navigation = useNavigation();
  const core = useCore();
  const ledger = useLedger();
  const [pickingMove, setPickingMove] = useState(false);
  const gap = describeGap(ledger, range);
  const { before, after } = gap;
  const stayed = getStaysWithoutMove(gap);
  const length = plural(rangeLength(gap), 'day');
  const dates = { start: toIso(gap.start), end: toIso(gap.end) };
  const fill = useAction(async (stays: StayDraft[]) =>
    showToast(`${length} filled`, await addStays(core, stays)),
  );

  return (
    <Card testID="gap">
      <Inline>
        <GapTile />
        <Stack gap={0} grow>
          <Text variant="subtitle">{formatRange(gap, ledger.today)}</Text>
          <Text variant="detail">{length} with no record</Text>
        </Stack>
      </Inline>
      <Inline wrap align="flex-start" style={styles.neighbours}>
        <Neighbour side="Before" country={before} />
        {gap.end < ledger.today && <Neighbour side="After" country={after} />}
      </Inline>
      <Stack gap={8}>
        {stayed[0] && (
          <Button
            label={`I stayed in ${countryInSentence(stayed[0].country)}`}
            variant="tinted"
            onPress={() => fill.run(stayed)}
          />
        )}
        {before && after && before !== after && (
          <Button
            label={`I moved to ${countryInSentence(after)} on…`}
            variant="tinted"
            onPress={() => setPickingMove(true)}
          />
        )}
        <Inline gap={8} wrap>
          <Button
            label="Somewhere else"
            variant="secondary"
            grow
            onPress={() => navigation.navigate('AddStay', dates)}
          />
          <Button
            label="Check photos"
            variant="secondary"
            grow
            onPress={() => navigation.navigate('PhotoBackfill', dates)}
          />
        </Inline>
      </Stack>
      {pickingMove && before && after && (
        <DatePicker
          label={describeMoveDay(before, after, ledger.home)}
          value={undefined}
          initialDay={gap.start}
          min={gap.start - 1}
          max={gap.end + 1}
          onPick={(day) => fill.run(getStaysForMove(gap, day))}
          onClose={() => setPickingMove(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  neighbours: { columnGap: 28, rowGap: 8 },
  shrink: { flexShrink: 1 },
});
