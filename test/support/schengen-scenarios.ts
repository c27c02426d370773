export const SCHENGEN = [{ preset: 'schengen' }];

/** 85 days in Germany through January 7, 2027. Day 90 is January 12; the first default reminder is on January 9. */
export const DAY_85 = { stays: [{ country: 'DE', start: '2026-10-15', end: '2027-01-07' }], rules: SCHENGEN };

/** 7 days in the UK through January 7, 2027, with no Schengen day used. */
export const IN_LONDON = {
  stays: [{ country: 'GB', start: '2027-01-01', end: '2027-01-07' }],
  rules: SCHENGEN,
};
