import { useState, type ReactNode } from 'react';
import { Button, ChoiceRow, CountryPicker, Row, RowGroup, Section } from '@/components/ui';
import { countryName, type CountryCode } from '@/utils/countries';
import type { Day } from '@/utils/day';
import type { DayEditor } from '../hooks/use-day-editor';
import { useLedger } from '../hooks/use-ledger';
import { suggestCountries } from '../utils/suggest-countries';

export function DayCorrections({ editor, day }: { editor: DayEditor; day: Day }): ReactNode {
  const ledger = useLedger();
  const { record, draft, points, change } = editor;
  const [picking, setPicking] = useState(false);
  const override = draft.overrideCountry === undefined ? record?.overrideCountry : draft.overrideCountry;

  function pick(overrideCountry: CountryCode | null): void {
    setPicking(false);
    change({ overrideCountry });
  }

  return (
    <Section caption="Correct this day">
      <RowGroup>
        <Row
          icon="flag-outline"
          title="Override country"
          detail={override ? countryName(override) : 'Say where you were all day'}
          onPress={() => setPicking(true)}
        />
        <ChoiceRow
          kind="switch"
          icon="boat-outline"
          title="In transit"
          detail="International waters or airspace"
          checked={draft.inTransit ?? record?.inTransit ?? false}
          onChange={(inTransit) => change({ inTransit })}
        />
        {points.length > 0 && (
          <Row
            icon="trash-outline"
            tone="danger"
            title="Delete this day’s points"
            chevron={false}
            onPress={() => change({ deletePoints: points })}
          />
        )}
        {editor.isRevertible && (
          <Row
            icon="arrow-undo-outline"
            title="Revert to recorded"
            detail="Clears your edits. Deleted points stay deleted."
            chevron={false}
            onPress={() => editor.revert.run()}
          />
        )}
      </RowGroup>
      {picking && (
        <CountryPicker
          title="Override country"
          selected={override ? [override] : []}
          suggested={suggestCountries(ledger, day)}
          footer={override && <Button label="No override" variant="secondary" onPress={() => pick(null)} />}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
