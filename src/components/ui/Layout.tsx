import type { ReactNode } from 'react';
import { View, type FlexAlignType, type ViewProps } from 'react-native';
import { useTheme } from '@/theme/use-theme';

interface Props extends ViewProps {
  /** Defaults to the theme's gap between cards. */
  gap?: number;
  align?: FlexAlignType;
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap, align, grow, style, ...rest }: Props): ReactNode {
  const { sizes } = useTheme();
  return (
    <View style={[{ gap: gap ?? sizes.gap, alignItems: align }, grow && { flex: 1 }, style]} {...rest} />
  );
}

/** Children side by side. `spread` pushes them apart, and `wrap` lets them run onto more lines. */
export function Inline({
  align = 'center',
  spread,
  wrap,
  style,
  ...rest
}: Props & { spread?: boolean; wrap?: boolean }): ReactNode {
  return (
    <Stack
      align={align}
      style={[
        { flexDirection: 'row' },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...rest}
    />
  );
}

/** Two stacks: side by side where there is room, and otherwise one after the other. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
  if (useTheme().layout !== 'wide') {
    return (
      <Stack>
        {left}
        {right}
      </Stack>
    );
  }
  return (
    <Inline align="flex-start">
      <Stack grow>{left}</Stack>
      <Stack grow>{right}</Stack>
    </Inline>
  );
}

export function Divider({ inset = 0 }: { inset?: number }): ReactNode {
  return <View style={{ height: 1, marginHorizontal: inset, backgroundColor: useTheme().colors.border }} />;
}
