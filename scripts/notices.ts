/** Writes the third-party notices that the app shows. Run it after changing a production dependency. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

interface Manifest {
  name: string;
  license: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

interface Entry {
  name: string;
  licence: string;
  copyright: string;
  /** An index into `allTerms`. */
  terms: number;
}

const OUTPUT = 'src/features/settings/constants/notices.generated.json';

/** Production packages depend on these to build an app. None of their code ships in one. */
const BUILD_TOOLS = [
  /^@babel\/(?!runtime$)/,
  /^@bacons\/xcode$/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro$|metro-config|plist|prebuild)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^babel-/,
  /^(commander|glob|hermes-compiler|metro-source-map|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];
const COPYRIGHT_LINE = /^[ \t]*Copyright\b.*(\(c\)|©|\d{4}).*$/gim;

const allTerms: string[] = [];

function readManifest(folder: string): Manifest {
  return JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as Manifest;
}

/** Where Node finds a package from inside `folder`. */
function locate(name: string, folder: string): string {
  const candidate = join(folder, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  if (folder === '.') throw new Error(`${name} is not installed. Run npm ci.`);
  return locate(name, dirname(folder));
}

function shippedFolders(): Set<string> {
  const folders = new Set(['.']);
  for (const folder of folders) {
    for (const name of Object.keys(readManifest(folder).dependencies ?? {})) {
      if (!BUILD_TOOLS.some((tool) => tool.test(name))) folders.add(locate(name, folder));
    }
  }
  folders.delete('.');
  return folders;
}

/** Joins hard-wrapped lines, so that the text wraps to a phone's width. */
function reflow(text: string): string {
  return text
    .replace(/^[ \t]*(#+ |[-=]{3,}\s*$)/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function entryOf(name: string, licence: string, text: string): Entry {
  const terms = reflow(text.replace(COPYRIGHT_LINE, ''));
  if (!allTerms.includes(terms)) allTerms.push(terms);
  const copyright = (text.match(COPYRIGHT_LINE) ?? []).map((line) => line.trim()).join('\n');
  return { name, licence, copyright, terms: allTerms.indexOf(terms) };
}

function licenceText(folder: string): string {
  return readdirSync(folder)
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8'))
    .join('\n\n');
}

const MIT_TERMS = licenceText('node_modules/react').replace(COPYRIGHT_LINE, '');

/** For a package published without its licence file: what its manifest says. */
function declaredText({ author, license }: Manifest): string {
  const holder = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  const terms = license === 'MIT' ? MIT_TERMS : `Published under the ${license} license.`;
  return holder ? `Copyright © ${holder}\n\n${terms}` : terms;
}

function libraryEntry(folder: string): Entry {
  const manifest = readManifest(folder);
  const licence = manifest.license.replace(/[()]/g, '');
  return entryOf(manifest.name, licence, licenceText(folder) || declaredText(manifest));
}

function credit(use: string, name: string, licence: string, text: string): Entry & { use: string } {
  return { use, ...entryOf(name, licence, text) };
}

const credits = [
  credit(
    'Borders, coasts and time zones',
    '© OpenStreetMap contributors',
    'ODbL 1.0',
    'Daymark’s borders, coastlines and time zones are derived from OpenStreetMap, and are available under the Open Database License 1.0.\n\nopenstreetmap.org/copyright',
  ),
  credit(
    'Towns and cities',
    'GeoNames',
    'CC BY 4.0',
    'The positions of towns and cities from GeoNames were used to build Daymark’s map, under the Creative Commons Attribution 4.0 license.\n\ngeonames.org\n\ncreativecommons.org/licenses/by/4.0',
  ),
  credit(
    'Airports',
    'OurAirports',
    'Public domain',
    'Airport positions come from OurAirports, which releases its data to the public domain.\n\nourairports.com',
  ),
  credit(
    'Country shapes',
    'Natural Earth',
    'Public domain',
    'Country shapes come from Natural Earth, which releases its maps to the public domain.\n\nnaturalearthdata.com',
  ),
  credit('Flags', 'circle-flags', 'MIT', licenceText('node_modules/circle-flags')),
  credit('Typeface', 'Inter', 'OFL 1.1', readFileSync('assets/fonts/OFL.txt', 'utf8')),
  credit('Icons', 'Ionicons', 'MIT', `Copyright (c) 2015-present Ionic (http://ionic.io/)\n\n${MIT_TERMS}`),
];

const byName = new Map([...shippedFolders()].map(libraryEntry).map((entry) => [entry.name, entry]));
const libraries = [...byName.values()].sort((a, b) => (a.name < b.name ? -1 : 1));

writeFileSync(OUTPUT, `${JSON.stringify({ credits, libraries, terms: allTerms }, null, 1)}\n`);
console.log(`Wrote ${credits.length} credits and ${libraries.length} libraries to ${OUTPUT}`);
