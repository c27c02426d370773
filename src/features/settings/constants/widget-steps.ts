import type { Step } from '../types/page.types';

export type Phone = 'iphone' | 'android';

export const WIDGET_STEPS: Record<Phone, readonly Step[]> = {
  iphone: [
    { title: 'Touch and hold the Home Screen', detail: 'Press an empty spot until the icons jiggle.' },
    { title: 'Tap Edit, then Add Widget', detail: 'Before iOS 18, tap + in the corner.' },
    { title: 'Search for Daymark', detail: 'Swipe to the size you want.' },
    { title: 'Tap Add Widget', detail: 'Drag it into place, then tap Done.' },
  ],
  android: [
    { title: 'Touch and hold the home screen', detail: 'Press an empty spot until a menu opens.' },
    { title: 'Tap Widgets', detail: 'Apps with widgets are listed by name.' },
    { title: 'Find Daymark', detail: 'Touch and hold the size you want.' },
    { title: 'Drag it into place', detail: 'Lift your finger to drop it.' },
  ],
};
