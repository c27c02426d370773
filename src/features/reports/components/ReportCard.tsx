import type { ReactNode } from 'react';
import { Card, Divider, Icon, Inline, Pill, Stack, Text, type PillProps } from '@/components/ui';

interface Props {
  caption: string;
  title: string;
  description: string;
  thumbnail: ReactNode;
  /** The text of the card's footer. */
  summary: string;
  badge?: PillProps;
  onPress: () => void;
}

/** The entry point to one kind of report. */
export function ReportCard({
  caption,
  title,
  description,
  thumbnail,
  summary,
  badge,
  onPress,
}: Props): ReactNode {
  return (
    <Card onPress={onPress}>
      <Inline>
        <Stack gap={3} grow>
          <Text variant="caption">{caption}</Text>
          <Text variant="headline">{title}</Text>
          <Text variant="detail">{description}</Text>
        </Stack>
        {thumbnail}
      </Inline>
      <Divider />
      <Inline gap={8}>
        <Inline gap={8} grow spread wrap>
          <Text variant="bodyStrong" color="accent">
            {summary}
          </Text>
          {badge && <Pill {...badge} />}
        </Inline>
        <Icon name="chevron-forward" size={18} />
      </Inline>
    </Card>
  );
}
