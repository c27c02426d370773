import { LINK_PREFIX } from '@/constants/links';
import type { WidgetSnapshot } from './widgets.types';

/** Rendered before the first publication, and while no country is recorded. */
export const EMPTY_SNAPSHOT: WidgetSnapshot = {
  entries: [],
  message: {
    title: 'No travel recorded yet',
    body: 'Open Daymark to start',
    locked: false,
    link: LINK_PREFIX,
  },
};
