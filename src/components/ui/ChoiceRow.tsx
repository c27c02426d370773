import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '@/providers/services.context';
import { makeStyles } from '@/theme/use-theme';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

type Kind = 'switch' | 'checkbox' | 'radio';

interface Props extends Omit<RowProps, 'onPress' | 'trailing' | 'role'> {
  kind: Kind;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** The drawing of a switch, box or radio button, for a control that takes the tap itself. */
export function ChoiceMark({ kind, checked }: { kind: Kind; checked: boolean }): ReactNode {
  const styles = useStyles();
  const color = checked ? 'accent' : 'outline';
  if (kind === 'checkbox')
    return <Icon name={checked ? 'checkbox' : 'square-outline'} size={26} color={color} />;
  if (kind === 'radio')
    return <Icon name={checked ? 'radio-button-on' : 'radio-button-off'} size={26} color={color} />;
  return (
    <View style={[styles.track, checked && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

/** A row that is, as a whole, one switch, checkbox or radio button. */
export function ChoiceRow({ kind, checked, onChange, ...row }: Props): ReactNode {
  const { device } = useServices();
  function toggle(): void {
    device.tick();
    onChange(kind === 'radio' || !checked);
  }
  return (
    <Row
      {...row}
      role={kind}
      aria-checked={checked}
      onPress={toggle}
      trailing={<ChoiceMark kind={kind} checked={checked} />}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { width: 48, padding: 3, borderRadius: 15, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 23, height: 23, borderRadius: 12, backgroundColor: colors.card },
}));
