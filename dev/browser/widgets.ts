import type { Widgets, WidgetSnapshot } from '@/services/widgets/widgets.types';
import { stored } from '../stored';

export const usePublishedSnapshot = stored<{ snapshot: WidgetSnapshot | null }>('widgets', {
  snapshot: null,
});

export const browserWidgets: Widgets = {
  publish: async (snapshot) => void usePublishedSnapshot.setState({ snapshot }),
};
