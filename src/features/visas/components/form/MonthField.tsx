import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, FieldFrame, Icon, Inline, Sheet, Text, Touchable } from '@/components/ui';
import { MONTH_NAMES, monthName } from '@/utils/format';

interface Props {
  label: string;
  /** 1 to 12. */
  value: number;
  onChange: (month: number) => void;
}

export function MonthField({ label, value, onChange }: Props): ReactNode {
  const [isPickerOpen, setPickerOpen] = useState(false);

  function selectMonth(month: number): void {
    setPickerOpen(false);
    onChange(month);
  }

  return (
    <FieldFrame label={label}>
      <Touchable
        aria-label={`${label}: ${monthName(value)}`}
        style={styles.button}
        onPress={() => setPickerOpen(true)}
      >
        <Text variant="prose" color="heading" maxFontSizeMultiplier={1.3} style={styles.value}>
          {monthName(value)}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isPickerOpen && (
        <Sheet title={label} onClose={() => setPickerOpen(false)}>
          <Inline gap={8} wrap role="radiogroup" aria-label={label}>
            {MONTH_NAMES.map((name, index) => (
              <Chip
                key={name}
                label={name}
                selected={index + 1 === value}
                onPress={() => selectMonth(index + 1)}
              />
            ))}
          </Inline>
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: 50, paddingHorizontal: 13 },
  value: { flex: 1 },
});
