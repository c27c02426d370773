import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '@/components/ui';

interface Props {
  /** An icon tile, the logo or a drawing. */
  art: ReactNode;
  title: string;
  message: string;
}

/** The centred opening of a page: what it says, in one line and one sentence. */
export function PageIntro({ art, title, message }: Props): ReactNode {
  return (
    <Stack gap={6} align="center" style={styles.intro}>
      {art}
      <Text variant="headline" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  intro: { alignSelf: 'center', width: '100%', maxWidth: 440, paddingHorizontal: 8, paddingVertical: 10 },
  title: { marginTop: 8 },
});
