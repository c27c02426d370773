import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countryName, type CountryCode } from '@/utils/countries';
import { CountryPicker } from './CountryPicker';
import { Flag } from './Flag';
import { Icon } from './Icon';
import { Text } from './Text';
import { FieldFrame, type FieldProps } from './TextField';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  value: CountryCode | null | undefined;
  suggested?: readonly CountryCode[];
  onChange: (country: CountryCode) => void;
}

export function CountryField({ value, suggested, onChange, label, hint, error }: Props): ReactNode {
  const [picking, setPicking] = useState(false);
  const shown = value ? countryName(value) : 'Choose a country';
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable aria-label={`${label}: ${shown}`} style={styles.choice} onPress={() => setPicking(true)}>
        {value ? <Flag code={value} size={26} /> : null}
        <Text variant="prose" color={value ? 'heading' : 'secondary'} style={styles.name}>
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {picking && (
        <CountryPicker
          title={label}
          selected={value ? [value] : []}
          suggested={suggested}
          onPick={(country) => {
            setPicking(false);
            onChange(country);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    paddingHorizontal: 13,
  },
  name: { flex: 1 },
});
