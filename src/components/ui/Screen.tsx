import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '@/theme/use-theme';
import { ToastHost } from './Toast';

interface Props {
  /** A `TabHeader` or a `BackHeader`. */
  header?: ReactNode;
  /** The main action. It stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Lets content use a tablet's whole width, for two columns. */
  wide?: boolean;
  /** False for content that scrolls by itself, such as a long list. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of every screen: clear of the system's bars and the keyboard, and capped in width. */
export function Screen({ header, footer, wide, scroll = true, scrollRef, children }: Props): ReactNode {
  const styles = useStyles();
  const { isTablet } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined && !isTablet;
  const column = [styles.column, { maxWidth: wide ? 1060 : 720 }];
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[column, styles.header]}>{header}</View>
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[column, styles.content]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[column, styles.fill]}>{children}</View>
          )}
          {isFocused && <ToastHost />}
        </View>
        {footer ? <View style={[column, styles.footer]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes, isTablet }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', gap: sizes.gap, paddingHorizontal: sizes.gutter },
  header: { paddingTop: isTablet ? 24 : 12, paddingBottom: sizes.gap },
  content: { flexGrow: 1, paddingBottom: 24 },
  footer: { gap: 8, paddingTop: 10, paddingBottom: 14 },
}));
