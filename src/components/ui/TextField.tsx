import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONTS } from '@/theme/typography';
import { makeStyles, useTheme } from '@/theme/use-theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label, an outlined box, and the hint or error beneath it. */
export function FieldFrame({
  label,
  hint,
  error,
  focused,
  children,
}: FieldProps & { focused?: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="bodyStrong">{label}</Text>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>{children}</View>
      {error ? (
        <Text variant="detail" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {!error && hint ? <Text variant="small">{hint}</Text> : null}
    </View>
  );
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** A button or a unit at the end of the box. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} focused={focused}>
      <TextInput
        aria-label={label}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.secondary}
        style={styles.input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 3,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentTint}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingLeft: 14,
    fontFamily: FONTS.medium,
    fontSize: 16,
    color: colors.heading,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
