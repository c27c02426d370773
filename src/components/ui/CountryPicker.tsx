import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countryName, searchCountries, type CountryCode } from '@/utils/countries';
import { EmptyState } from './EmptyState';
import { Flag } from './Flag';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface Props {
  title: string;
  selected: readonly CountryCode[];
  /** Listed first until the user searches. */
  suggested?: readonly CountryCode[];
  /** A "Done" button, when several can be chosen. */
  footer?: ReactNode;
  onPick: (country: CountryCode) => void;
  onClose: () => void;
}

export function CountryPicker({
  title,
  selected,
  suggested = [],
  footer,
  onPick,
  onClose,
}: Props): ReactNode {
  const [query, setQuery] = useState('');
  const [first] = useState([...selected, ...suggested]);
  const found = searchCountries(query);
  const countries = query.trim() === '' ? [...new Set([...first, ...found])] : found;
  return (
    <Sheet title={title} tall scroll={false} footer={footer} onClose={onClose}>
      <TextField
        label="Search countries"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        placeholder="Name or two-letter code"
      />
      <FlashList
        key={query}
        data={countries}
        extraData={selected}
        keyExtractor={(code) => code}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No country found"
            message="Try another spelling, or its two-letter code."
          />
        }
        renderItem={({ item: code }) => (
          <Row
            title={countryName(code)}
            aria-label={selected.includes(code) ? `${countryName(code)}, selected` : undefined}
            leading={<Flag code={code} size={30} />}
            trailing={selected.includes(code) && <Icon name="checkmark-circle" size={22} color="accent" />}
            chevron={false}
            style={styles.row}
            onPress={() => onPick(code)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: 4 },
});
