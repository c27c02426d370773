import type { Clause } from '../types/page.types';

export const TERMS_CLAUSES: readonly Clause[] = [
  {
    title: 'Using Daymark',
    paragraphs: [
      'By using Daymark you agree to these terms, and to those of the store you got it from. You may use it on your own devices to record your own travel. Don’t use it to track anyone else.',
    ],
  },
  {
    title: 'Not tax or legal advice',
    paragraphs: [
      'Daymark counts days and copies figures onto a form. Meeting the 330-day test is only one condition of the foreign earned income exclusion, and you are responsible for what you file.',
      'Visa presets are starting points. Rules change and depend on your passport, and border officials have the last word. Check the official source before you travel.',
      'Daymark is not affiliated with the IRS or any other government body.',
    ],
  },
  {
    title: 'Check your record',
    paragraphs: [
      'A phone can miss a location, report a wrong one or deliver an alert late. Compare your days with your tickets and passport stamps before you rely on them.',
      'Borders on the map are approximate, and express no view on any dispute.',
    ],
  },
  {
    title: 'Your data is yours',
    paragraphs: [
      'Your history is stored only on your phone, so the developer can’t recover it. Keeping a backup is up to you.',
    ],
  },
  {
    title: 'Plus and Premium',
    paragraphs: [
      'Both are yearly subscriptions, billed by your app store at the price shown before you buy. They renew unless you cancel at least 24 hours before the period ends. A free trial becomes a paid year in the same way.',
      'Cancel or ask for a refund through your store account. Deleting the app or your data doesn’t cancel a subscription.',
      'When a subscription ends, the paid features lock and none of your data is deleted.',
    ],
  },
  {
    title: 'Warranty and liability',
    paragraphs: [
      'Daymark is provided as it is, without warranty. As far as the law allows, the developer is not liable for taxes, penalties, refused entry, lost data or other losses that follow from its use. This takes away no right that consumer law gives you.',
    ],
  },
  {
    title: 'Changes',
    paragraphs: [
      'These terms change only with an update to the app. The ones on this page apply to this version.',
    ],
  },
];
