import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View, type ViewProps } from 'react-native';
import { DateRangeFields } from '@/components/ui';
import { useTheme } from '@/theme/use-theme';
import type { Day, DayRange } from '@/utils/day';

interface Props extends Pick<ViewProps, 'onLayout'> {
  control: Control<DayRange>;
  today: Day;
}

export function RangeFields({ control, today, onLayout }: Props): ReactNode {
  const { sizes } = useTheme();
  return (
    <View style={{ padding: sizes.cardPadding }} onLayout={onLayout}>
      <DateRangeFields control={control} max={today} />
    </View>
  );
}
