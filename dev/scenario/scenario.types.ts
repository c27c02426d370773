export interface ScenarioFix {
  /** ISO, with the phone's offset. */
  at: string;
  lat: number;
  lon: number;
  accuracy?: number;
  speed?: number;
  altitude?: number;
}

export interface ScenarioRule {
  preset?: string;
  countries?: string[];
  maxDays?: number;
  windowDays?: number;
  countFrom?: string;
}

/** A history written down as what happened, applied in the order of these fields. Dates are `YYYY-MM-DD`. */
export interface Scenario {
  today?: string;
  home?: string;
  taxHomeStart?: string | null;
  fixes?: ScenarioFix[];
  imports?: string[];
  stays?: { country: string; start: string; end: string }[];
  edits?: { date: string; country?: string | null; inTransit?: boolean; deletePoints?: boolean }[];
  rules?: ScenarioRule[];
  taxYears?: number[];
}
