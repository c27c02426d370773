/** Given to countries in the order of their days in a year. Neighbours in this list differ most. */
export const COUNTRY_COLORS = [
  '#4A6FE3',
  '#EE6A8C',
  '#14998A',
  '#EEB02F',
  '#9F78E8',
  '#84B73B',
  '#E8642B',
  '#3DB6EC',
  '#B83280',
  '#A47148',
  '#5FD0B0',
  '#6D3FC0',
  '#F4A3B8',
  '#3F7D34',
  '#A9BCF5',
  '#C2372F',
];

export const HOME_COLOR = '#64748B';
/** Shared by any countries beyond the list. */
export const OTHER_COLOR = '#B8B2A7';
