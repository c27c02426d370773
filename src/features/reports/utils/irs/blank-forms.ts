import fields2025 from '../../../../../assets/forms/f2555-2025.json';
import type { Housing } from '../../types/tax.types';

/** The AcroForm field names of one year’s PDF. They differ between years. */
export interface FieldMap {
  name: string;
  /** Began, ended. */
  line10: string[];
  line11: Record<Housing, string>;
  /** Indexed by row, then column. */
  line14: string[][];
  /** From, through. */
  line16: string[];
  line17: string;
  line18: string[][];
  line37: string;
  line38: string;
  /** Before and after the decimal point. */
  line39: string[];
  line40: string;
}

interface BlankForm {
  assetPath: string;
  fields: FieldMap;
}

const FIELD_MAPS: Record<number, FieldMap | undefined> = { 2025: fields2025 };

/** Returns the bundled IRS form for exactly `year`, if there is one. */
export function findBlankForm(year: number): BlankForm | undefined {
  const fields = FIELD_MAPS[year];
  return fields && { assetPath: `forms/f2555-${year}.pdf`, fields };
}
