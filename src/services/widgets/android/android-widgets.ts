import { File, Paths } from 'expo-file-system';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import { todayOn } from '../../clock/clock.types';
import { phoneClock } from '../../clock/phone-clock';
import { EMPTY_SNAPSHOT } from '../empty-snapshot';
import type { Widgets, WidgetSnapshot } from '../widgets.types';
import { renderWidget, WIDGET_FRAMES, type WidgetFrame } from './render-widget';

function renderBothThemes(snapshot: WidgetSnapshot, frame: WidgetFrame): WidgetRepresentation {
  const today = todayOn(phoneClock);
  return {
    light: renderWidget(snapshot, today, frame, LIGHT_COLORS),
    dark: renderWidget(snapshot, today, frame, DARK_COLORS),
  };
}

/** Must be called at module scope: it registers the headless task that Android runs to update a widget. */
export function createAndroidWidgets(): Widgets {
  const file = new File(Paths.document, 'widget-snapshot.json');
  const readJson = (): string | null => (file.exists ? file.textSync() : null);

  registerWidgetTaskHandler(async (task) => {
    const json = readJson();
    const snapshot = json ? (JSON.parse(json) as WidgetSnapshot) : EMPTY_SNAPSHOT;
    task.renderWidget(renderBothThemes(snapshot, task.widgetInfo));
  });

  return {
    async publish(snapshot) {
      const json = JSON.stringify(snapshot);
      if (readJson() === json) return;
      await file.write(json);
      for (const { widgetName } of Object.values(WIDGET_FRAMES)) {
        await requestWidgetUpdate({ widgetName, renderWidget: (frame) => renderBothThemes(snapshot, frame) });
      }
    },
  };
}
