import type { Clause } from '../types/page.types';

export const COUNTING_CLAUSES: readonly Clause[] = [
  {
    title: 'Full days',
    paragraphs: [
      'A day is full when all of it is spent in foreign countries. Moving from one to another by land costs nothing. Any time in your home country or in international waters rules the day out, and so does marking it in transit.',
      'With the United States as home, Puerto Rico, Guam, the other US territories and Antarctica are not foreign.',
      'Today shows as on track, and joins the count at midnight.',
    ],
  },
  {
    title: 'The 330-day test',
    paragraphs: [
      'The physical presence test asks for 330 full days in any 12 months in a row. The period can start on any date, so Daymark tries them all and shows your best one.',
      'If you set the date your tax home moved abroad, earlier days are left out.',
    ],
  },
  {
    title: 'Flights and ferries',
    paragraphs: [
      'A country reaches 12 nautical miles from its coast. Beyond that, you are in international waters or airspace. A country you only fly over is not a visit.',
      'The IRS lets a crossing of under 24 hours between two foreign places count. Daymark leaves such a day out and lists it for review, where you can claim it. The same goes for the evening of a flight home, in case it left after midnight.',
    ],
  },
  {
    title: 'Days with no record',
    paragraphs: [
      'When your phone was quiet for up to 35 days, and it placed you in the same foreign country before and after, those days are assumed to be there and they count.',
      'Any other day with no record is a gap. It doesn’t count until you fill it with a stay, an import or photos.',
    ],
  },
  {
    title: 'Wrong locations',
    paragraphs: [
      'A location you couldn’t have reached in time is set aside. A rough one near a border stays on the side where you were before and after. A precise crossing counts, however short.',
    ],
  },
  {
    title: 'Your corrections',
    paragraphs: [
      'A stay you add fills days with no record, and keeps recorded days unless you choose to replace them. Setting a day’s country replaces what was recorded up to that moment.',
    ],
  },
  {
    title: 'Visa days',
    paragraphs: [
      'Most visa rules count the other way: any part of a day uses the whole day, including the days you arrive and leave.',
      'Quiet days after you were last seen in a rule’s area are presumed used, so a silent phone never makes a deadline look later. The last safe day is the last date on which you can still be there.',
    ],
  },
];
