import { readdirSync, readFileSync } from 'node:fs';
import { Language, Parser } from 'web-tree-sitter';
import { EMPTY_SNAPSHOT } from '@/services/widgets/empty-snapshot';
import { DARK_COLORS, LIGHT_COLORS, TONES } from '@/theme/colors';
import { openApp } from '../../support/app';
import { openPaidApp } from '../../support/paid-app';
import { DAY_85 } from '../../support/schengen-scenarios';

const SOURCE_DIRECTORY = 'targets/widget';
const SWIFT_FILES = readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith('.swift'));

const PRIMITIVE_CHECKS = {
  String: (value) => typeof value === 'string',
  Bool: (value) => typeof value === 'boolean',
  Int: Number.isInteger,
  Double: Number.isFinite,
  Tone: (value) => value in TONES,
};

let parser;

beforeAll(async () => {
  await Parser.init();
  const grammar = readFileSync(require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm'));
  parser = new Parser().setLanguage(await Language.load(new Uint8Array(grammar)));
});

const readSource = (fileName) => readFileSync(`${SOURCE_DIRECTORY}/${fileName}`, 'utf8');

const parseFile = (fileName) => parser.parse(readSource(fileName)).rootNode;

function getMembers(fileName, typeName, nodeType) {
  const declaration = parseFile(fileName).namedChildren.find(
    (node) => node.childForFieldName('name')?.text === typeName,
  );
  return declaration.childForFieldName('body').namedChildren.filter((node) => node.type === nodeType);
}

/** Maps each property of the struct `typeName` in Snapshot.swift to its Swift type. */
function getFieldTypes(typeName) {
  return Object.fromEntries(
    getMembers('Snapshot.swift', typeName, 'property_declaration').map((property) => [
      property.childForFieldName('name').text,
      property.descendantsOfType('type_annotation')[0].lastNamedChild.text,
    ]),
  );
}

/** Returns the paths at which `value` has a missing, extra or mistyped field for `swiftType`. */
function findMismatches(value, swiftType, path) {
  if (value === undefined || swiftType === undefined) return [path];
  if (swiftType.endsWith('?'))
    return value === null ? [] : findMismatches(value, swiftType.slice(0, -1), path);
  if (swiftType in PRIMITIVE_CHECKS) return PRIMITIVE_CHECKS[swiftType](value) ? [] : [path];
  if (swiftType.startsWith('[')) {
    return value.flatMap((item, index) => findMismatches(item, swiftType.slice(1, -1), `${path}[${index}]`));
  }
  const fieldTypes = getFieldTypes(swiftType);
  return Object.keys({ ...value, ...fieldTypes }).flatMap((key) =>
    findMismatches(value[key], fieldTypes[key], `${path}.${key}`),
  );
}

test.each(SWIFT_FILES)('%s has no syntax error', (fileName) => {
  expect(parseFile(fileName).hasError).toBe(false);
});

test('the grammar reports a syntax error in invalid Swift', () => {
  expect(parser.parse('struct Count { let value: }').rootNode.hasError).toBe(true);
});

describe('Snapshot.swift declares the fields and types of the published snapshot', () => {
  test.each([
    ['with a deadline that becomes an overstay', () => openPaidApp(DAY_85)],
    ['without a rule', () => openPaidApp({ ...DAY_85, rules: [] })],
    ['on the free tier', () => openApp(DAY_85)],
  ])('%s', async (_name, openTestApp) => {
    const { services } = await openTestApp();
    expect(findMismatches(services.widgets.snapshot, 'Snapshot', 'snapshot')).toEqual([]);
  });

  test('and the comparison detects missing, extra and mistyped fields', () => {
    const message = { title: null, body: '', locked: false, icon: '' };
    expect(findMismatches(message, 'Message', '')).toEqual(['.title', '.icon', '.link']);
  });
});

test('the Tone enum has the tones of the theme', () => {
  const [cases] = getMembers('Snapshot.swift', 'Tone', 'enum_entry');
  expect(cases.childrenForFieldName('name').map((node) => node.text)).toEqual(Object.keys(TONES));
});

test('the palette has the light and dark colors of the theme', () => {
  const properties = getMembers('Palette.swift', 'Palette', 'property_declaration');
  expect(properties.length).toBeGreaterThan(0);
  for (const property of properties) {
    const name = property.childForFieldName('name').text;
    const colors = property.descendantsOfType('hex_literal').map((node) => node.text.replace('0x', '#'));
    expect([name, ...colors]).toEqual([name, LIGHT_COLORS[name], DARK_COLORS[name]]);
  }
});

test('the fallback message equals the message of EMPTY_SNAPSHOT', () => {
  const { title, body, locked, link } = EMPTY_SNAPSHOT.message;
  expect(readSource('Snapshot.swift')).toContain(
    `Message(title: "${title}", body: "${body}", locked: ${locked}, link: "${link}")`,
  );
});

test.each(['HomeScreenView.swift', 'LockScreenView.swift'])(
  '%s marks travel data privacy-sensitive',
  (fileName) => {
    expect(readSource(fileName)).toContain('.privacySensitive()');
  },
);

test('the accessibility summary depends on privacy redaction', () => {
  const [body] = getMembers('Components.swift', 'AccessibilitySummary', 'function_declaration');
  expect(body.text).toContain('redactionReasons.contains(.privacy)');
});

test.each(['Components.swift', 'HomeScreenView.swift'])(
  '%s draws only translucent backgrounds, which stay distinct on a tinted Home Screen',
  (fileName) => {
    const backgrounds = readSource(fileName).match(/\.background\([\w.]+/g);
    expect(backgrounds.filter((call) => !call.endsWith('.track'))).toEqual([]);
  },
);
