import type { Widgets } from '@/services/widgets/widgets.types';

export const browserWidgets: Widgets = {};
