import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { DateField, Inline } from '@/components/ui';
import { useTheme } from '@/theme/use-theme';
import type { Day, DayRange } from '@/utils/day';

interface Props extends Pick<ViewProps, 'onLayout'> {
  control: Control<DayRange>;
  today: Day;
}

const FIELD_WIDTH = 168;
const FIELDS = [
  { name: 'start', label: 'First day' },
  { name: 'end', label: 'Last day' },
] as const;

export function RangeFields({ control, today, onLayout }: Props): ReactNode {
  const { sizes } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Inline wrap align="flex-start" style={{ padding: sizes.cardPadding }} onLayout={onLayout}>
      {FIELDS.map(({ name, label }) => (
        <View key={name} style={{ flexGrow: 1, flexShrink: 1, flexBasis: FIELD_WIDTH * fontScale }}>
          <Controller
            control={control}
            name={name}
            rules={{ deps: ['end'] }}
            render={({ field, fieldState }) => (
              <DateField
                label={label}
                max={today}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
                onBlur={field.onBlur}
              />
            )}
          />
        </View>
      ))}
    </Inline>
  );
}
