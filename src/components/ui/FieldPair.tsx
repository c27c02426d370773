import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Inline } from './Layout';

interface Props {
  /** The width that each field needs at a font scale of 1. */
  minWidth: number;
  first: ReactNode;
  second: ReactNode;
}

/** Lays out two fields in a row, or in a column when they do not both get `minWidth`. */
export function FieldPair({ minWidth, first, second }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const style = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
  return (
    <Inline align="flex-start" wrap>
      <View style={style}>{first}</View>
      {second ? <View style={style}>{second}</View> : null}
    </Inline>
  );
}
