/** Writes the country names and flags that the app bundles, since Hermes has no `Intl.DisplayNames`. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const FLAG_FOLDER = 'node_modules/circle-flags/flags';
/** Two-letter flags that are not countries or territories in ISO 3166-1. Kosovo (XK) stays. */
const NOT_COUNTRIES = new Set('AC AN CP CQ DG EA EU EZ FX IC SU TA UK UN XX YU'.split(' '));
const PREFERRED_NAMES: Record<string, string> = {
  CD: 'DR Congo',
  CG: 'Republic of the Congo',
  HK: 'Hong Kong',
  MM: 'Myanmar',
  MO: 'Macao',
  PS: 'Palestine',
};

/** The drawing without its round mask: a rounded view clips it at less cost. */
function squareFlag(code: string): string {
  return readFileSync(`${FLAG_FOLDER}/${code.toLowerCase()}.svg`, 'utf8')
    .replace(/<mask.*?<\/mask>| mask="url\(#\w+\)"/g, '')
    .replace(' width="512" height="512"', '')
    .trim();
}

const displayNames = new Intl.DisplayNames('en', { type: 'region' });
const codes = readdirSync(FLAG_FOLDER)
  .filter((file) => /^[a-z]{2}\.svg$/.test(file))
  .map((file) => file.slice(0, 2).toUpperCase())
  .filter((code) => !NOT_COUNTRIES.has(code));

function write(name: string, entries: [string, string | undefined][]): void {
  writeFileSync(
    `src/constants/${name}.generated.json`,
    `${JSON.stringify(Object.fromEntries(entries), null, 1)}\n`,
  );
}

write(
  'country-names',
  codes.map((code) => [code, PREFERRED_NAMES[code] ?? displayNames.of(code)?.replace(' & ', ' and ')]),
);
write(
  'flags',
  [...codes, 'EU'].map((code) => [code, squareFlag(code)]),
);
