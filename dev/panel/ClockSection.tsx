import type { ReactNode } from 'react';
import { Button, Inline, Section } from '@/components/ui';
import { phoneClock } from '@/services/clock/phone-clock';
import { DAY_MS, dayAt, HOUR_MS } from '@/utils/day';
import { formatDay, formatTime } from '@/utils/format';
import { useRuntime } from '../../app/runtime/runtime.provider';
import { useClockShift } from '../browser/clock';

const STEPS = { '+1 hour': HOUR_MS, '+1 day': DAY_MS, '+7 days': 7 * DAY_MS, '+30 days': 30 * DAY_MS };

export function ClockSection(): ReactNode {
  const { resume } = useRuntime();
  const { shiftMs } = useClockShift();
  const now = phoneClock.now() + shiftMs;
  const offset = phoneClock.readZone()(now);

  function shiftTo(total: number): void {
    useClockShift.setState({ shiftMs: total });
    void resume();
  }

  return (
    <Section caption="Clock" aside={`${formatDay(dayAt(now, offset))}, ${formatTime(now, offset)}`}>
      <Inline gap={8} wrap>
        {Object.entries(STEPS).map(([label, step]) => (
          <Button key={label} label={label} variant="secondary" onPress={() => shiftTo(shiftMs + step)} />
        ))}
        <Button label="Real time" variant="secondary" disabled={shiftMs === 0} onPress={() => shiftTo(0)} />
      </Inline>
    </Section>
  );
}
