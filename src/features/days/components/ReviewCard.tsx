import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GapTile, Row, RowGroup } from '@/components/ui';
import { sumRangeLengths } from '@/utils/day';
import { formatRange, plural } from '@/utils/format';
import { useLedger } from '../hooks/use-ledger';
import { claimableDaysOf, gapsOf } from '../utils/ledger';

/** Home's count of gap days and of days that may be claimed. */
export function ReviewCard(): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const gaps = gapsOf(ledger);
  const latestGap = gaps.at(-1);
  const claimable = claimableDaysOf(ledger).length;
  const gapDays = sumRangeLengths(gaps);
  const review = (): void => navigation.navigate('Review');
  if (!latestGap && claimable === 0) return null;
  return (
    <RowGroup>
      {latestGap && (
        <Row
          leading={<GapTile />}
          title={`${plural(gapDays, 'gap day')} to review`}
          detail={`No record for ${formatRange(latestGap, ledger.today)}${gaps.length > 1 ? ' and earlier days' : ''}`}
          onPress={review}
        />
      )}
      {claimable > 0 && (
        <Row
          icon="boat-outline"
          title={`${plural(claimable, 'travel day')} may count`}
          detail="Short crossings and late flights"
          onPress={review}
        />
      )}
    </RowGroup>
  );
}
