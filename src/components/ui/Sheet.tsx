import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme/use-theme';
import { IconButton } from './Button';
import { Text } from './Text';
import { dismissToast, ToastHost } from './Toast';

export interface SheetProps {
  title: string;
  caption?: string;
  /** Icon buttons beside the close button. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** Takes nearly the whole screen. Otherwise the sheet is as tall as its content. */
  tall?: boolean;
  /** False for content that scrolls by itself, in a tall sheet. */
  scroll?: boolean;
  /** Asks the owner to stop showing the sheet. */
  onClose: () => void;
  children: ReactNode;
}

const MAX_WIDTH = 640;
const TOP_GAP = 28;

function Surface({
  title,
  caption,
  actions,
  footer,
  tall,
  scroll = true,
  onClose,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);
  // A toast from the screen behind would cover the sheet's first words.
  useEffect(() => dismissToast(), []);

  function handleSwipedAway(): void {
    onClose();
    // The owner may keep the sheet, to ask about unsaved changes.
    sheet.current?.expand();
  }

  const size = tall ? styles.fill : { maxHeight: height - insets.top - 3 * TOP_GAP };
  const body = (
    <View style={[styles.body, size, { paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <View style={styles.fill}>
          {caption ? <Text variant="caption">{caption}</Text> : null}
          <Text variant="headline" role="heading">
            {title}
          </Text>
        </View>
        {actions}
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <View style={tall ? styles.fill : styles.shrink}>
        {scroll ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
        <ToastHost />
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <GestureHandlerRootView style={styles.fill}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          snapPoints={tall ? ['100%'] : undefined}
          enableDynamicSizing={!tall}
          enableContentPanningGesture={false}
          enablePanDownToClose
          topInset={insets.top + TOP_GAP}
          style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={handleSwipedAway}
        >
          {tall ? body : <BottomSheetView>{body}</BottomSheetView>}
        </BottomSheet>
      </GestureHandlerRootView>
    </KeyboardAvoidingView>
  );
}

function Background(): ReactNode {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** A bottom sheet over everything else, shown for as long as it is rendered. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <Surface {...props} />
    </Modal>
  );
}

/** The same sheet for a route with a transparent presentation, which already lies over everything else. */
export function SheetScreen(props: SheetProps): ReactNode {
  return (
    <View role="dialog" aria-modal aria-label={props.title} style={StyleSheet.absoluteFill}>
      <Surface {...props} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes }) => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: { borderTopLeftRadius: 26, borderTopRightRadius: 26, backgroundColor: colors.card },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  body: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: sizes.gutter },
  content: { gap: 12, paddingHorizontal: sizes.gutter, paddingBottom: 12 },
  footer: { gap: 8, paddingHorizontal: sizes.gutter, paddingBottom: 14 },
}));
