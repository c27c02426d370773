import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Sheet, Text, Touchable } from '@/components/ui';
import { makeStyles } from '@/theme/use-theme';
import { stored } from '../stored';
import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { HistorySection } from './HistorySection';
import { LocationSection } from './LocationSection';
import { NotificationsSection } from './NotificationsSection';
import { PhotosSection } from './PhotosSection';
import { WidgetsSection } from './WidgetsSection';

const usePanel = stored('panel', { hidden: false });

/** Adds a strip above the app that opens the developer panel. It takes its own room, so it covers nothing. */
export function DevFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  if (usePanel().hidden) return children;
  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <Touchable style={styles.strip} onPress={() => setOpen(true)}>
        <Icon name="construct-outline" size={13} />
        <Text variant="tab">Developer panel</Text>
      </Touchable>
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>{children}</SafeAreaInsetsContext>
      {open && (
        <Sheet title="Developer panel" caption="Not in release builds" tall onClose={() => setOpen(false)}>
          <HistorySection onLoaded={() => setOpen(false)} />
          <BillingSection />
          {Platform.OS === 'web' && (
            <>
              <LocationSection />
              <ClockSection />
              <WidgetsSection />
              <NotificationsSection />
              <PhotosSection />
            </>
          )}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.inset },
  strip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6, minHeight: 26 },
}));
