import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Inline, Logo, ProgressBar, Screen, Stack, Text } from '@/components/ui';
import { TOUCH_SIZE } from '@/theme/theme';
import { makeStyles, useTheme } from '@/theme/use-theme';

interface Props {
  /** 1-based step number. Omitted on the welcome screen. */
  step?: number;
  scene: ReactNode;
  title: string;
  actions: ReactNode;
  children: ReactNode;
}

const STEP_COUNT = 3;

function StepHeader({ step }: Pick<Props, 'step'>): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  if (!step) {
    return (
      <Inline gap={10} style={styles.header}>
        <Logo size={34} />
        <Text variant="figure">Daymark</Text>
      </Inline>
    );
  }
  return (
    <Inline gap={16} style={styles.header}>
      <IconButton
        icon="chevron-back"
        label="Back"
        onPress={() => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Onboarding'))}
      />
      <Stack grow>
        <ProgressBar value={step} max={STEP_COUNT} />
      </Stack>
      <Text variant="detail">{`Step ${step} of ${STEP_COUNT}`}</Text>
    </Inline>
  );
}

/** `scene` fills the height that the text leaves. The wide layout puts the two in columns. */
export function StepFrame({ step, scene, title, actions, children }: Props): ReactNode {
  const styles = useStyles();
  const { layout, isTablet } = useTheme();
  const isWide = layout === 'wide';
  return (
    <Screen wide={isWide} header={<StepHeader step={step} />} footer={isWide ? null : actions}>
      <View style={isWide ? styles.columns : styles.stacked}>
        {scene}
        <Stack gap={isTablet ? 16 : 10} style={isWide && styles.textColumn}>
          <Text variant={isTablet ? 'hero' : layout === 'small' ? 'headline' : 'title'} role="heading">
            {title}
          </Text>
          <Stack gap={16}>{children}</Stack>
          {isWide && <View style={styles.actions}>{actions}</View>}
        </Stack>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ sizes }) => ({
  header: { minHeight: TOUCH_SIZE },
  stacked: { flexGrow: 1, gap: sizes.gutter },
  columns: { flexGrow: 1, flexDirection: 'row', gap: 48 },
  textColumn: { flex: 1, justifyContent: 'center' },
  actions: { gap: 8, marginTop: 12 },
}));
