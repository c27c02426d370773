import type { ReactNode } from 'react';
import { Circle, Polyline } from 'react-native-svg';
import { useTheme } from '@/theme/use-theme';
import type { Frame } from '../types/map.types';

/** The route line, its markers, and the locator of a small country. */
export function RouteLayer({ frame: { stops, markers, locator } }: { frame: Frame }): ReactNode {
  const { accent, card } = useTheme().colors;
  const lastStop = stops.at(-1);
  return (
    <>
      {stops.length > 1 && (
        <Polyline
          points={stops.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
          fill="none"
          stroke={accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      )}
      {markers.map(({ x, y }) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={3.5} fill={card} stroke={accent} strokeWidth={2} />
      ))}
      {lastStop && (
        <>
          <Circle cx={lastStop.x} cy={lastStop.y} r={13} fill={accent} fillOpacity={0.2} />
          <Circle cx={lastStop.x} cy={lastStop.y} r={6.5} fill={accent} stroke={card} strokeWidth={2.5} />
        </>
      )}
      {locator && (
        <Circle
          cx={locator.x}
          cy={locator.y}
          r={11}
          fill={accent}
          fillOpacity={0.16}
          stroke={accent}
          strokeWidth={1.5}
        />
      )}
    </>
  );
}
