import { fromIso } from '@/utils/day';
import { parseLines, readFixture } from '../../support/imports';

describe('one row per stay', () => {
  const expectedStays = ['PT 2025-04-02 2025-04-23', 'ES 2025-04-23 2025-05-01'];
  const dataRows = ['Portugal,2025-04-02,2025-04-23', 'Spain,2025-04-23,2025-05-01'];

  test.each([
    ['no header', dataRows],
    ['unknown headings', ['Kraj,Od,Do', ...dataRows]],
    ['upper-case headings', ['COUNTRY,ENTRY_DATE,EXIT_DATE', ...dataRows]],
    ['Arrival and Departure headings', ['Destination,Arrival,Departure', ...dataRows]],
    ['carriage returns as line ends', [['Country,Start,End', ...dataRows].join('\r')]],
    ['title rows', ['My travels,,', 'Updated,2025-06-30,', ',,', 'Country,Start,End', ...dataRows]],
    [
      'empty rows, a repeated header and a total',
      ['Country,From,To', dataRows[0], '', ' , ,', 'Country,From,To', dataRows[1], 'Total,,31'],
    ],
    [
      'semicolons and decimal commas',
      ['Land;Von;Bis;Kosten', 'Portugal;02.04.2025;23.04.2025;1200,50', 'Spain;23.04.2025;01.05.2025;300,00'],
    ],
    [
      'tabs and dates with commas',
      ['Portugal\tApr 2, 2025\tApr 23, 2025', 'Spain\tApr 23, 2025\tMay 1, 2025'],
    ],
    [
      'a space before each quoted cell',
      ['Portugal, "Apr 2, 2025", "Apr 23, 2025"', 'Spain, "Apr 23, 2025", "May 1, 2025"'],
    ],
    ['serial dates', ['Country,Start,End', 'PT,45749,45770', 'ES,45770,45778']],
    ['the end column first', ['End,Country,Start', '2025-04-23,PT,2025-04-02', '2025-05-01,ES,2025-04-23']],
    ['the end column first and no header', ['2025-04-23,PT,2025-04-02', '2025-05-01,ES,2025-04-23']],
    ['cells forced to text', ['PT,="2025-04-02",="2025-04-23"', "ES,'2025-04-23,'2025-05-01"]],
    ['a passport column', ['Passport country,Place,Start,End', ...dataRows.map((row) => `USA,${row}`)]],
    [
      'a visa expiry column',
      ['Visa end date,Country,Start,End', ...dataRows.map((row) => `2025-06-30,${row}`)],
    ],
    [
      'a return flight column',
      ['Country,Arrived,Left,Return flight', ...dataRows.map((row) => `${row},2025-06-30`)],
    ],
    ['only a country of residence', ['Country of residence,From,To', ...dataRows]],
    ['full-width characters', ['ＰＴ,２０２５-04-02,2025-04-23', dataRows[1]]],
    ['a yes/no column and no header', dataRows.map((row) => `No,${row}`)],
    ['five-digit amounts and no header', dataRows.map((row) => `45000,${row}`)],
  ])('reads a file with %s', async (_, lines) => {
    expect(await parseLines(lines)).toMatchObject({ stays: expectedStays, skipped: [], warnings: [] });
  });

  test.each(['', 'present'])('an end of "%s" in the latest stay means today', async (end) => {
    const { stays } = await parseLines(['Country,Start,End', `Japan,2025-06-20,${end}`]);
    expect(stays).toEqual(['JP 2025-06-20 2025-07-01']);
  });

  test.each([
    ['Days', 'JP 2025-06-01 2025-06-10'],
    ['Nights', 'JP 2025-06-01 2025-06-11'],
  ])('derives the end from a %s column', async (heading, expected) => {
    const { stays } = await parseLines([`Country,Arrival,${heading}`, 'Japan,2025-06-01,10']);
    expect(stays).toEqual([expected]);
  });

  test.each([
    ['Returned,Departed', '2025-04-23,2025-04-02'],
    ['Departure,Arrival', '2025-04-02,2025-04-23'],
    ['Exit US,Entry US', '2025-04-02,2025-04-23'],
  ])('reads %s as a round trip from home', async (headings, dates) => {
    expect(await parseLines([`${headings},Country`, `${dates},Portugal`])).toMatchObject({
      stays: ['PT 2025-04-02 2025-04-23'],
      homeTravelDays: [fromIso('2025-04-02'), fromIso('2025-04-23')],
    });
  });
});

describe('one row per crossing or day', () => {
  test('each crossing starts a stay that lasts until the next', async () => {
    const { stays } = await parseLines([readFixture('crossings.tsv')]);
    expect(stays).toEqual([
      'US 2025-04-02 2025-04-02',
      'PT 2025-04-02 2025-04-23',
      'ES 2025-04-23 2025-05-14',
      'US 2025-05-14 2025-07-01',
    ]);
  });

  test('an empty From column is not taken for the start date', async () => {
    const { stays } = await parseLines(['Date,From,To', '2025-06-20,,Japan'], ['arrival']);
    expect(stays).toEqual(['JP 2025-06-20 2025-07-01']);
  });

  test('a visa’s expiry date is not taken for the end of a stay', async () => {
    const { stays } = await parseLines(
      ['Country,Arrival,Visa valid until', 'Japan,2025-03-20,2025-06-18'],
      ['arrival'],
    );
    expect(stays).toEqual(['JP 2025-03-20 2025-07-01']);
  });

  test('an unreadable crossing still ends the stay before it', async () => {
    const { stays } = await parseLines(
      ['Date,Country', '2025-04-02,Portugal', '2025-04-23,Atlantis'],
      ['arrival'],
    );
    expect(stays).toEqual(['PT 2025-04-02 2025-04-23']);
  });

  test('pairs entries and exits that are listed newest first', async () => {
    const { stays } = await parseLines([
      'Date,Type,Country',
      '2025-05-14,Exit,Japan',
      '2025-05-14,Entry,Japan',
      '2025-04-23,Exit,Spain',
      '2025-04-02,Entry,Spain',
    ]);
    expect(stays).toEqual(['ES 2025-04-02 2025-04-23', 'JP 2025-05-14 2025-05-14']);
  });

  test('a list of journeys gives the stays between them', async () => {
    const { stays } = await parseLines([
      'From,To,Departure,Arrival',
      'USA,Japan,2025-04-01,2025-04-02',
      'Japan,USA,2025-04-23,2025-04-23',
    ]);
    expect(stays).toEqual([
      'US 2025-04-01 2025-04-01',
      'JP 2025-04-02 2025-04-23',
      'US 2025-04-23 2025-07-01',
    ]);
  });

  test('merges the consecutive days of a daily log', async () => {
    const { stays } = await parseLines([
      'Date,Country',
      '2025-04-01,FR',
      '2025-04-02,FR/ES',
      '2025-04-03,ES',
      '2025-04-04,ES',
    ]);
    expect(stays).toEqual(['FR 2025-04-01 2025-04-02', 'ES 2025-04-02 2025-04-04']);
  });
});

describe('questions', () => {
  test.each([
    ['day-first', 'FR 2025-02-01 2025-04-03'],
    ['month-first', 'FR 2025-01-02 2025-03-04'],
  ])('ambiguous dates follow the answer %s', async (answer, expected) => {
    expect((await parseLines(['France,01/02/2025,03/04/2025'], [answer])).stays).toEqual([expected]);
  });

  test('one unambiguous date decides the order for the whole file', async () => {
    const { stays } = await parseLines(['France,01/02/2025,03/04/2025', 'Spain,03/04/2025,13/04/2025']);
    expect(stays).toEqual(['FR 2025-02-01 2025-04-03', 'ES 2025-04-03 2025-04-13']);
  });

  test('in a file with both date orders, rows that contradict the answer are skipped', async () => {
    const result = await parseLines(
      ['France,13/01/2025,14/01/2025', 'Spain,02/13/2025,02/14/2025'],
      ['day-first'],
    );
    expect(result).toMatchObject({ stays: ['FR 2025-01-13 2025-01-14'], skipped: [{ subject: 'Line 2' }] });
  });

  test('a file with no country takes the answered one', async () => {
    const { stays } = await parseLines(['Start,End,Notes', '2025-04-02,2025-04-23,Family visit'], ['IT']);
    expect(stays).toEqual(['IT 2025-04-02 2025-04-23']);
  });

  test('Georgia is asked about once', async () => {
    const { stays } = await parseLines(
      ['Georgia,2025-04-02,2025-04-23', 'GEORGIA,2025-05-02,2025-05-23'],
      ['US'],
    );
    expect(stays).toEqual(['US 2025-04-02 2025-04-23', 'US 2025-05-02 2025-05-23']);
  });

  test.each([
    ['next-start', '2025-05-02'],
    ['same-day', '2025-04-02'],
    ['today', '2025-07-01'],
  ])('a blank end before a later stay follows the answer %s', async (answer, expectedEnd) => {
    const { stays } = await parseLines(
      ['Country,Start,End', 'France,2025-04-02,', 'Spain,2025-05-02,2025-05-23'],
      [answer],
    );
    expect(stays[0]).toBe(`FR 2025-04-02 ${expectedEnd}`);
  });

  test('three date columns without a header take the answered start and end', async () => {
    const { stays } = await parseLines(['France,2025-01-15,2025-04-02,2025-04-23'], ['2', '3']);
    expect(stays).toEqual(['FR 2025-04-02 2025-04-23']);
  });

  test('a second date column with an unclear heading can be declined as the end', async () => {
    const { stays } = await parseLines(
      ['Date,Country,Paid', '2025-04-02,FR,2025-06-01', '2025-04-03,FR,2025-06-01'],
      ['none'],
    );
    expect(stays).toEqual(['FR 2025-04-02 2025-04-03']);
  });

  test('scattered single dates stay single days when the user says so', async () => {
    const { stays } = await parseLines(['2025-04-02,France', '2025-04-23,Spain'], ['day']);
    expect(stays).toEqual(['FR 2025-04-02 2025-04-02', 'ES 2025-04-23 2025-04-23']);
  });
});

describe('two-digit years', () => {
  test.each([
    ['year-first', 'PT 2025-04-02 2025-04-23'],
    ['day-first', 'PT 2002-04-25 2023-04-25'],
  ])('YY-MM-DD dates follow the answer %s', async (answer, expected) => {
    expect((await parseLines(['Portugal,25-04-02,25-04-23'], [answer])).stays).toEqual([expected]);
  });

  test('the question shows the date that each possible order gives', async () => {
    const { questions } = await parseLines(['Portugal,25.04.23,present'], ['year-first']);
    expect(questions[0].choices).toMatchObject([
      { title: 'Day first', detail: 'April 25, 2023' },
      { title: 'Year first', detail: 'April 23, 2025' },
    ]);
  });

  test('YY-MM-DD dates on the first of a month are not taken for dates in 2001', async () => {
    const { stays } = await parseLines(['Portugal,22-01-01,24-06-01'], ['year-first']);
    expect(stays).toEqual(['PT 2022-01-01 2024-06-01']);
  });

  test.each([
    ['02/04/25,23/04/25', 'PT 2025-04-02 2025-04-23'],
    ['04/02/25,04/23/25', 'PT 2025-04-02 2025-04-23'],
    ['99-04-02,99-04-23', 'PT 1999-04-02 1999-04-23'],
  ])('%s needs no question', async (dates, expected) => {
    expect((await parseLines([`Portugal,${dates}`])).stays).toEqual([expected]);
  });
});

describe('diagnostics', () => {
  const firstLines = ['Country,Start,End,Days', 'Portugal,2025-04-02,2025-04-23,22'];

  test.each([
    ['Atlantis,2025-05-01,2025-05-02', '“Atlantis” isn’t a country that Daymark knows.'],
    [',2025-05-01,2025-05-02', 'The country is missing.'],
    ['Spain,,2025-05-02', 'The first day is missing.'],
    ['Spain,2025-02-30,2025-05-02', '“2025-02-30” isn’t a date.'],
    ['Spain,2025-05-01,soon', '“soon” isn’t a date.'],
    ['Spain,2025-05-09,2025-05-02', 'The last day, May 2, 2025, is before the first, May 9, 2025.'],
    ['Spain,2025-08-01,2025-08-02', 'Aug 1, 2025 is in the future.'],
    ['Spain / France,2025-05-01,2025-05-09', 'It names several countries. Give each a row of its own.'],
  ])('skips "%s" with its line and cause', async (line, message) => {
    expect(await parseLines([...firstLines, line])).toMatchObject({
      stays: ['PT 2025-04-02 2025-04-23'],
      skipped: [{ subject: 'Line 3', message }],
    });
  });

  test('skips a crossing whose origin is unknown', async () => {
    const { skipped } = await parseLines([
      'Date,From,To',
      '2025-04-02,Untied States,Portugal',
      '2025-04-23,Portugal,Spain',
    ]);
    expect(skipped).toEqual([
      { subject: 'Line 2', message: '“Untied States” isn’t a country that Daymark knows.' },
    ]);
  });

  test('line numbers include blank lines and line breaks inside quoted cells', async () => {
    const { skipped } = await parseLines([
      'Portugal,2025-04-02,2025-04-23,"first',
      'second"',
      '',
      'Spain,never,2025-05-02',
    ]);
    expect(skipped).toMatchObject([{ subject: 'Line 4' }]);
  });

  test('warns when a stated total disagrees with the dates', async () => {
    const { warnings } = await parseLines([...firstLines, 'Spain,2025-05-01,2025-05-10,9']);
    expect(warnings).toEqual([
      {
        subject: 'Line 3',
        message: 'The file says 9 days, but May 1 – 10, 2025 is 10 days with both ends counted.',
      },
    ]);
  });

  test('truncates a stay that ends in the future, with a warning', async () => {
    expect(await parseLines(['Spain,2025-06-20,2025-09-01'])).toMatchObject({
      stays: ['ES 2025-06-20 2025-07-01'],
      warnings: [{ subject: 'Line 1' }],
    });
  });

  test('rejects an unclosed quotation mark that would hide later rows', async () => {
    const lines = [...firstLines, 'Spain,2025-05-01,2025-05-02,"two', 'USA,2025-05-02,2025-05-20,19'];
    await expect(parseLines(lines)).rejects.toThrow('Line 3 has a quotation mark that isn’t closed');
  });

  test('rejects airport codes instead of reading FRA as France', async () => {
    const lines = ['Destination,Start,End', 'FRA,2025-04-02,2025-04-23', 'JFK,2025-04-23,2025-05-01'];
    await expect(parseLines(lines)).rejects.toThrow(
      '“Destination” holds codes that aren’t countries, such as JFK.',
    );
  });
});
