import type { ReactNode } from 'react';
import { Button, Inline, LeaveGuard, SheetScreen, Text } from '@/components/ui';
import type { Day } from '@/utils/day';
import { formatDay, formatLongDay, plural, weekdayName } from '@/utils/format';
import { DayCorrections } from '../components/DayCorrections';
import { DayCountries } from '../components/DayCountries';
import { DayPoints } from '../components/DayPoints';
import { DayVerdict } from '../components/DayVerdict';
import { useDayEditor } from '../hooks/use-day-editor';
import { useLedger } from '../hooks/use-ledger';

interface Props {
  day: Day;
  onDay: (day: Day) => void;
  onClose: () => void;
}

export function DaySheet({ day, onDay, onClose }: Props): ReactNode {
  const ledger = useLedger();
  const editor = useDayEditor(day);
  const { record, isDirty, draft, save } = editor;
  const weekday = day === ledger.today ? 'Today' : weekdayName(day);

  const saving = (
    <>
      {draft.deletePoints && (
        <Text variant="detail" align="center">
          Saving deletes {plural(draft.deletePoints.length, 'point')}.
        </Text>
      )}
      <Inline align="stretch">
        <Button label="Cancel" variant="secondary" onPress={editor.discard} />
        <Button label="Save day" grow busy={save.busy} onPress={() => save.run()} />
      </Inline>
    </>
  );
  const paging = (
    <Inline>
      <Button
        label={`‹  ${formatDay(day - 1, day - 1)}`}
        aria-label="Previous day"
        variant="secondary"
        grow
        onPress={() => onDay(day - 1)}
      />
      <Button
        label={`${formatDay(day + 1, day + 1)}  ›`}
        aria-label="Next day"
        variant="secondary"
        grow
        disabled={day >= ledger.today}
        onPress={() => onDay(day + 1)}
      />
    </Inline>
  );

  return (
    <SheetScreen
      tall
      title={formatLongDay(day)}
      caption={record && record.countries.length > 1 ? `${weekday} · Travel day` : weekday}
      footer={isDirty ? saving : paging}
      onClose={onClose}
    >
      <DayVerdict editor={editor} />
      <DayCountries record={record} />
      <DayPoints key={day} editor={editor} />
      <DayCorrections editor={editor} day={day} />
      <LeaveGuard unsaved={isDirty} />
    </SheetScreen>
  );
}
