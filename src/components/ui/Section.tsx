import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardHeader } from './Card';
import { Text } from './Text';

interface Props {
  caption: string;
  /** A few words across from the caption. */
  aside?: string;
  footnote?: string;
  children: ReactNode;
}

/** Cards or rows under an uppercase caption. */
export function Section({ caption, aside, footnote, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.indent}>
        <CardHeader caption={caption}>{aside ? <Text variant="small">{aside}</Text> : null}</CardHeader>
      </View>
      {children}
      {footnote ? (
        <Text variant="small" style={styles.indent}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 8 },
  indent: { paddingHorizontal: 4 },
});
