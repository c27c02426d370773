import flags from '@/constants/flags.generated.json';

const FLAGS: Record<string, string | undefined> = flags;

/** A square SVG drawing for a country code or "EU", made to be clipped to a circle. */
export function flagSvg(code: string): string | undefined {
  return FLAGS[code];
}
