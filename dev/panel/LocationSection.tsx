import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip, Flag, Inline, Section } from '@/components/ui';
import { distanceM } from '@/features/geo/utils/distance';
import { useTracking } from '@/features/tracking/hooks/use-tracking';
import { HOUR_MS } from '@/utils/day';
import { useRuntime } from '../../app/runtime/runtime.provider';
import { useClockShift } from '../browser/clock';
import { usePhoneLocation } from '../browser/location';
import { CITIES, type CityName } from '../sample/cities';

const PERMISSIONS = [
  { label: 'Not asked', level: 'none', canAsk: true },
  { label: 'Never', level: 'none', canAsk: false },
  { label: 'While using', level: 'while-using', canAsk: true },
  { label: 'Always', level: 'always', canAsk: true },
] as const;

const FLIGHT_METRES_PER_HOUR = 800_000;

export function LocationSection(): ReactNode {
  const { resume } = useRuntime();
  const { access } = useTracking();
  const { city, precise, servicesOn, failsToStart } = usePhoneLocation();

  /** Applies `changes` and resumes, like a return from the OS settings. */
  function updateDevice(changes: Partial<ReturnType<typeof usePhoneLocation.getState>>): void {
    usePhoneLocation.setState(changes);
    void resume();
  }

  function moveTo(next: CityName): void {
    const hours = city ? Math.ceil(distanceM(CITIES[city], CITIES[next]) / FLIGHT_METRES_PER_HOUR) : 0;
    useClockShift.setState(({ shiftMs }) => ({ shiftMs: shiftMs + hours * HOUR_MS }));
    updateDevice({ city: next });
  }

  return (
    <>
      <Section caption="Location permission">
        <Inline gap={8} wrap>
          {PERMISSIONS.map(({ label, level, canAsk }) => (
            <Chip
              key={label}
              label={label}
              selected={access.level === level && (level !== 'none' || access.canAsk === canAsk)}
              onPress={() => updateDevice({ level, canAsk })}
            />
          ))}
          <Chip
            role="checkbox"
            label="Precise location"
            selected={precise}
            onPress={() => updateDevice({ precise: !precise })}
          />
          <Chip
            role="checkbox"
            label="Location services"
            selected={servicesOn}
            onPress={() => updateDevice({ servicesOn: !servicesOn })}
          />
          <Chip
            role="checkbox"
            label="Fail to start"
            selected={failsToStart}
            onPress={() => updateDevice({ failsToStart: !failsToStart })}
          />
        </Inline>
      </Section>
      <Section
        caption="Move the phone"
        aside={access.level === 'none' ? 'Recorded once location is allowed' : undefined}
        footnote="Moving between cities advances the clock by the flight time."
      >
        <ScrollView horizontal contentContainerStyle={{ gap: 8 }}>
          <Chip label="This browser" selected={city === null} onPress={() => updateDevice({ city: null })} />
          {(Object.keys(CITIES) as CityName[]).map((name) => (
            <Chip
              key={name}
              label={name}
              leading={<Flag code={CITIES[name].country} size={20} />}
              selected={city === name}
              onPress={() => moveTo(name)}
            />
          ))}
        </ScrollView>
      </Section>
    </>
  );
}
