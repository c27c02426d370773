import type { ReactNode } from 'react';
import { ProgressRing, Stack, Text } from '@/components/ui';
import { PageIntro } from '@/features/settings/components/PageIntro';

interface Props {
  title: string;
  message: string;
  /** An integer from 0 to 100. */
  percent: number;
}

/** A progress ring with a title and message, centred in the screen. */
export function BatchProgress({ title, message, percent }: Props): ReactNode {
  const ring = (
    <Stack
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ marginBottom: 12 }}
    >
      <ProgressRing size={148} value={percent} max={100}>
        <Text variant="hero">{`${percent}%`}</Text>
      </ProgressRing>
    </Stack>
  );
  return (
    <Stack style={{ flexGrow: 1, justifyContent: 'center' }}>
      <PageIntro art={ring} title={title} message={message} />
    </Stack>
  );
}
