import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View, type ViewProps } from 'react-native';
import { ControlledDateField, DATE_FIELD_WIDTH, FieldPair } from '@/components/ui';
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
      <FieldPair
        minWidth={DATE_FIELD_WIDTH}
        first={
          <ControlledDateField
            control={control}
            name="start"
            rules={{ deps: 'end' }}
            label="First day"
            max={today}
          />
        }
        second={<ControlledDateField control={control} name="end" label="Last day" max={today} />}
      />
    </View>
  );
}
