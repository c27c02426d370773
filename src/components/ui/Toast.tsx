import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { TOUCH_SIZE } from '@/theme/theme';
import { FONTS } from '@/theme/typography';

interface Toast {
  id: number;
  message: string;
  undo?: () => Promise<unknown>;
}

const useToasts = create<{ toast: Toast | null; hosts: string[] }>(() => ({ toast: null, hosts: [] }));
const DURATION_MS = 5000;
const UNDO_DURATION_MS = 9000;
let lastId = 0;
let dismissTimer: ReturnType<typeof setTimeout> | undefined;

/** Shows `message` at the bottom of the active screen or sheet, with an Undo button when `undo` is given. */
export function showToast(message: string, undo?: Toast['undo']): void {
  lastId += 1;
  useToasts.setState({ toast: { id: lastId, message, undo } });
  // Snackbar's own timer would restart whenever navigation moves the toast to another host.
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissToast, undo ? UNDO_DURATION_MS : DURATION_MS);
}

export function dismissToast(): void {
  useToasts.setState({ toast: null });
}

function takeBack(undo: () => Promise<unknown>): void {
  undo().then(
    () => showToast('Change undone'),
    () => showToast('That couldn’t be undone. Try again.', undo),
  );
}

/** Shows the toast at the foot of its parent. Of several hosts, the latest to appear is the one in front. */
export function ToastHost(): ReactNode {
  const id = useId();
  const toast = useToasts((state) => (state.hosts.at(-1) === id ? state.toast : null));
  useEffect(() => {
    useToasts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useToasts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!toast) return null;
  const { undo } = toast;
  return (
    <View style={styles.host}>
      <Snackbar
        key={toast.id}
        visible
        duration={Infinity}
        onDismiss={dismissToast}
        wrapperStyle={styles.wrapper}
        style={styles.bar}
        action={
          undo && {
            label: 'Undo',
            onPress: () => takeBack(undo),
            contentStyle: styles.undo,
            labelStyle: styles.undoLabel,
          }
        }
      >
        {toast.message}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  wrapper: { position: 'relative', maxWidth: 560, paddingBottom: 0 },
  bar: { borderRadius: 16, marginHorizontal: 12 },
  undo: { minHeight: TOUCH_SIZE },
  undoLabel: { fontFamily: FONTS.bold },
});
