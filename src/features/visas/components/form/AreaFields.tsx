import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import {
  Button,
  ChoiceRow,
  CountryPicker,
  Flag,
  IconButton,
  Row,
  RowGroup,
  Section,
  Text,
} from '@/components/ui';
import { countryName, type CountryCode } from '@/utils/countries';
import { ZONES } from '../../constants/zones';
import type { RuleFields } from '../../types/rule.types';

/** Andorra is outside the Schengen Area but only reachable through it, so the user decides whether it counts. */
const ANDORRA = 'AD';

export function AreaFields({ control }: { control: Control<RuleFields> }): ReactNode {
  const { field: zone } = useController({ control, name: 'zone', rules: { deps: 'countryCodes' } });
  const { field: countries, fieldState } = useController({ control, name: 'countryCodes' });
  const [isPickerOpen, setPickerOpen] = useState(false);
  const { name, flag, members } = ZONES.schengen;
  const hasZone = zone.value !== null;
  const listedCountries = countries.value.filter((code) => !(hasZone && code === ANDORRA));

  function toggleCountry(country: CountryCode): void {
    const others = countries.value.filter((code) => code !== country);
    countries.onChange(countries.value.includes(country) ? others : [...others, country]);
  }

  return (
    <Section caption="Where">
      <RowGroup>
        <ChoiceRow
          kind="switch"
          leading={<Flag code={flag} size={40} />}
          title={name}
          detail={`${members.length} countries as one`}
          checked={hasZone}
          onChange={(checked) => zone.onChange(checked ? 'schengen' : null)}
        />
        {hasZone && (
          <ChoiceRow
            kind="switch"
            leading={<Flag code={ANDORRA} size={40} />}
            title="Count Andorra too"
            detail="It’s outside, but your exit may not be recorded"
            checked={countries.value.includes(ANDORRA)}
            onChange={() => toggleCountry(ANDORRA)}
          />
        )}
        {listedCountries.map((code) => (
          <Row
            key={code}
            leading={<Flag code={code} size={40} />}
            title={countryName(code)}
            trailing={
              <IconButton
                plain
                icon="close"
                label={`Remove ${countryName(code)}`}
                onPress={() => toggleCountry(code)}
              />
            }
          />
        ))}
        <Row icon="add" title="Add countries" onPress={() => setPickerOpen(true)} />
      </RowGroup>
      {fieldState.error && (
        <Text variant="detail" color="danger" role="alert">
          {fieldState.error.message}
        </Text>
      )}
      {isPickerOpen && (
        <CountryPicker
          title="Countries"
          selected={countries.value}
          footer={<Button label="Done" onPress={() => setPickerOpen(false)} />}
          onPick={toggleCountry}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </Section>
  );
}
