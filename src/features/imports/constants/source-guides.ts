import type { IconName } from '@/components/ui';

/** Instructions for obtaining one kind of history file. */
export interface SourceGuide {
  icon: IconName;
  title: string;
  detail: string;
  steps: string[];
  footnote: string;
  /** Rows of an example table, starting with the header. */
  exampleRows?: string[][];
}

export const SOURCE_GUIDES: SourceGuide[] = [
  {
    icon: 'logo-apple',
    title: 'Google Timeline on iPhone',
    detail: 'From the Google Maps app',
    steps: [
      'In Google Maps, tap your picture, then Your Timeline.',
      'Open the menu and tap Location and privacy settings.',
      'Tap Export Timeline data, and save it to Files.',
    ],
    footnote: 'The file is usually called location-history.json.',
  },
  {
    icon: 'logo-android',
    title: 'Google Timeline on Android',
    detail: 'From the phone’s settings',
    steps: [
      'Open the phone’s Settings and tap Location.',
      'Tap Location services, then Timeline.',
      'Tap Export Timeline data, and save it to the phone.',
    ],
    footnote: 'The file is usually called Timeline.json.',
  },
  {
    icon: 'archive-outline',
    title: 'Google Takeout',
    detail: 'An older Location History download',
    steps: [
      'Unzip the Takeout download in your Files app.',
      'Open its Location History folder.',
      'Choose Records.json, or any number of monthly files from Semantic Location History.',
    ],
    footnote: 'Google now keeps your Timeline on your phone, so a recent Takeout may hold no history.',
  },
  {
    icon: 'trail-sign-outline',
    title: 'GPX tracks',
    detail: 'From a GPS logger or fitness app',
    steps: [
      'In the app that recorded your tracks, look for Export or Share.',
      'Pick GPX, and save it to this phone.',
      'Choose one file, or several at once.',
    ],
    footnote: 'Points need times. Planned routes are left out.',
  },
  {
    icon: 'grid-outline',
    title: 'Spreadsheet',
    detail: 'Your own log, or a trip export',
    steps: [
      'Give each stay a row with its country, first day and last day.',
      'Save it as “CSV UTF-8” in Excel, or export it as CSV from Google Sheets or Numbers.',
    ],
    footnote:
      'Columns can be in any order, and dates in any usual spelling. Daymark asks when something is unclear.',
    exampleRows: [
      ['Country', 'First day', 'Last day'],
      ['Portugal', '2025-04-02', '2025-04-23'],
      ['Japan', '2025-04-23', '2025-06-15'],
    ],
  },
];
