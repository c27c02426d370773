import type { Column } from '../../types/spreadsheet.types';

/** Patterns that identify a column's role. They are matched against the output of `normalizeHeading`. */
export const HEADINGS = {
  start:
    /\b(start|begin|from\b|first|since|entry|enter|arriv|in\b|checkin|von\b|einreise|anreise|ankunft|debut|desde|inicio|entrada|llegada)/,
  end: /\b(end|to\b|last|until|till|through|thru|finish|stop\b|exit|out\b|checkout|bis\b|ausreise|abreise|fin\b|hasta|salida)/,
  departure: /\b(depart|left|leav|exit|outbound|out\b)/,
  return: /\b(return|back\b|inbound|re ?entry)/,
  /** Columns of dates that are not travel dates. */
  unrelatedDate: /\b(expir|valid|deadline|must|book|issu|creat|updat|modif)/,
  country: /\b(countr|nation\b|destination|location|place|where|land\b|pays|pais|iso\b|to\b)/,
  /** Columns that can hold country names or look-alike codes without saying where the user was. */
  unrelatedCountry: /\b(passport|citizen|nationality|residen|home|issu|currency|airport|port\b)|^state\b/,
  origin: /\b(from|origin|depart)/,
  dayCount:
    /^(total |number of |no of )?(days|duration|length)( of stay)?( in)?( days| spent| stayed| away| abroad| country)?$/,
  nightCount: /\bnights\b/,
  date: /\b(date|day)\b/,
  latitude: /^lat(itude)?\b/,
};

/** Converts a heading to lower-case ASCII words: "EntryDate" and "entry_date" both become "entry date". */
export function normalizeHeading(heading: string): string {
  return heading
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

export function isKnownHeading(cell: string): boolean {
  const heading = normalizeHeading(cell);
  return Object.values(HEADINGS).some((pattern) => pattern.test(heading));
}

/** Returns the column with the shortest heading that matches `pattern`, so "End" wins over "Visa end date". */
export function findColumn(columns: readonly Column[], pattern: RegExp): Column | undefined {
  return columns
    .filter(({ heading }) => pattern.test(heading))
    .sort((a, b) => a.heading.length - b.heading.length)[0];
}
