import type { Widgets } from './widgets.types';

export const phoneWidgets: Widgets = {};
