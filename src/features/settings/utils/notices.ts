import generated from '../constants/notices.generated.json';
import type { Notice } from '../types/page.types';

/** Licences that differ only in their copyright lines share one copy of their terms. */
function toNotice({ name, licence, copyright, terms }: (typeof generated.libraries)[number]): Notice {
  return { name, licence, text: [copyright, generated.terms[terms]].filter(Boolean).join('\n\n') };
}

/** The map data, the flags, the typeface and the icons, each with what it is used for. */
export function creditNotices(): (Notice & { use: string })[] {
  return generated.credits.map((credit) => ({ ...toNotice(credit), use: credit.use }));
}

export function libraryNotices(): Notice[] {
  return generated.libraries.map(toNotice);
}
