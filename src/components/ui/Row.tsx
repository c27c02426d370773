import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { makeStyles, useTheme } from '@/theme/use-theme';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Divider } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled' | 'testID' | 'style'
> {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of an icon tile: a flag, say. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  /** Defaults to true for a row that is a button. */
  chevron?: boolean;
  onPress?: () => void;
}

/** A tile, a title over a detail, and what follows. One that can be pressed must hold no other control. */
export function Row({
  title,
  detail,
  icon,
  tone,
  leading,
  value,
  trailing,
  chevron,
  onPress,
  style,
  ...rest
}: RowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <View style={styles.words}>
        <Text variant="label" color={tone === 'danger' ? 'danger' : undefined}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {value ? (
        <Text color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {(chevron ?? (onPress && !rest.role)) && <Icon name="chevron-forward" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, style]} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]} testID={rest.testID}>
      {content}
    </View>
  );
}

/** Rows in one card, with a line between each. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const { sizes } = useTheme();
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={sizes.cardPadding} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = makeStyles(({ sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.rowHeight,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 1 },
  value: { maxWidth: '40%' },
}));
