import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Inline, Text } from '@/components/ui';
import type { Clause } from '../types/page.types';
import { NumberTile } from './NumberTile';

/** The body of a page to read, as numbered cards. */
export function Clauses({ clauses }: { clauses: readonly Clause[] }): ReactNode {
  return clauses.map(({ title, paragraphs }, index) => (
    <Card key={title}>
      <Inline gap={10}>
        <NumberTile number={index + 1} />
        <Text variant="subtitle" role="heading" style={styles.title}>
          {title}
        </Text>
      </Inline>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="prose">
          {paragraph}
        </Text>
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({ title: { flex: 1 } });
