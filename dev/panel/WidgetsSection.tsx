import { useState, type ReactNode } from 'react';
import { Section, Segments } from '@/components/ui';
import { useLedger } from '@/features/days/hooks/use-ledger';
import { formatDay } from '@/utils/format';
import { usePublishedSnapshot } from '../browser/widgets';
import { WidgetPreview } from '../widgets/WidgetPreview';

const DAYS_CLOSED_OPTIONS = [0, 1, 10, 15].map((value) => ({
  value,
  label: value === 0 ? 'Now' : `Day ${value}`,
}));

export function WidgetsSection(): ReactNode {
  const { snapshot } = usePublishedSnapshot();
  const [daysClosed, setDaysClosed] = useState(0);
  const day = useLedger().today + daysClosed;
  if (!snapshot) return null;
  return (
    <Section
      caption="Widgets"
      aside={daysClosed > 0 ? `${formatDay(day)}, with the app closed` : formatDay(day)}
    >
      <Segments
        label="Days with the app closed"
        options={DAYS_CLOSED_OPTIONS}
        value={daysClosed}
        onChange={setDaysClosed}
      />
      <WidgetPreview snapshot={snapshot} day={day} theme="light" />
      <WidgetPreview snapshot={snapshot} day={day} theme="dark" />
    </Section>
  );
}
