import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Inline } from '@/components/ui';
import { renderWidget, WIDGET_FRAMES } from '@/services/widgets/android/render-widget';
import type { WidgetSnapshot } from '@/services/widgets/widgets.types';
import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import type { Day } from '@/utils/day';
import { AndroidView } from './AndroidView';

interface Props {
  snapshot: WidgetSnapshot;
  day: Day;
  theme: 'light' | 'dark';
}

const PADDING = 12;

/** Renders both widget sizes from the Android layout, scaled down if the medium one does not fit. */
export function WidgetPreview({ snapshot, day, theme }: Props): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const colors = theme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const backgroundColor = theme === 'dark' ? colors.page : colors.accentTint;
  const scale = Math.min(1, availableWidth / WIDGET_FRAMES.medium.width);
  return (
    <Inline
      wrap
      testID={`widgets-${theme}`}
      style={{ padding: PADDING, borderRadius: 26, backgroundColor }}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width - 2 * PADDING)}
    >
      {Object.entries(WIDGET_FRAMES).map(([sizeName, { widgetName, width, height }]) => {
        const size = { width: width * scale, height: height * scale };
        return (
          <View key={sizeName} testID={`widget-${sizeName}-${theme}`} style={size}>
            <AndroidView node={renderWidget(snapshot, day, { ...size, widgetName }, colors)} />
          </View>
        );
      })}
    </Inline>
  );
}
