import type { Clause } from '../types/page.types';

export const PRIVACY_CLAUSES: readonly Clause[] = [
  {
    title: 'What Daymark stores',
    paragraphs: [
      'Your locations with their time, accuracy, speed and altitude; the stays, corrections, visa rules, plans and tax answers you enter; the reports you make; and your settings. All of it is kept in the app’s own storage on this phone.',
      'The developer collects none of it, and has no way to see it.',
    ],
  },
  {
    title: 'Location',
    paragraphs: [
      'With your permission, Daymark records your location even while the app is closed, to count your days in each country. The map is built into the app, so no location is sent out to be looked up. Turning tracking off stops all recording.',
      'Your phone’s own location service may use Wi-Fi and cell networks to find a position, under the privacy settings of your phone.',
    ],
  },
  {
    title: 'Photos and files',
    paragraphs: [
      'When you fill gaps from photos, Daymark reads where and when each was taken, and keeps only that. Your phone may first download a photo that it stores in the cloud. Files you import are read on this phone.',
    ],
  },
  {
    title: 'What leaves this phone',
    paragraphs: [
      'Reports and backups go only where you send them from the share sheet. They are not encrypted, and a backup holds every recorded location, so choose a place you trust.',
      'Purchases are handled by your app store. It tells Daymark which plan you have, and gets no travel data.',
    ],
  },
  {
    title: 'Cloud backups',
    paragraphs: [
      'Your history and reports are left out of iCloud and Android backups. If you lose this phone, only a backup you made in Daymark can bring them back.',
      'An iPhone keeps a few small things for Daymark that its own backup may include: the text of your widgets and scheduled alerts, and one recent position that wakes the app when you move on.',
    ],
  },
  {
    title: 'Widgets and alerts',
    paragraphs: [
      'Both are made on this phone. They can show your country and day counts to anyone who can see your screen.',
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      'Delete all data, in Settings, erases everything Daymark holds except the record of your plan. Copies you have already shared stay where you put them.',
    ],
  },
];
