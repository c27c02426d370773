import { LOGO_SVG } from '@/theme/logo';
import { escapeHtml, type Block, type Fragment } from './blocks';
import { HEIGHTS, PAGE, STYLES } from './styles';

interface DocumentContent {
  /** The document title and the header of each page. */
  title: string;
  /** The footer of each page. Empty strings are omitted. */
  footerItems: string[];
  blocks: Block[];
}

const CONTENT_HEIGHT = PAGE.height - PAGE.header - PAGE.footer;

/** The minimum number of a block's fragments on each side of a page break. */
const MIN_FRAGMENTS = 3;

/**
 * Returns the fragments from `startIndex` on that fit in `maxHeight`, and always at least one.
 * Leaves either none or at least `MIN_FRAGMENTS` for the next page.
 */
function takeFragments(fragments: Fragment[], startIndex: number, maxHeight: number): Fragment[] {
  let endIndex = startIndex;
  let height = 0;
  while (endIndex < fragments.length) {
    height += fragments[endIndex]?.height ?? 0;
    if (height > maxHeight) break;
    endIndex += 1;
  }
  if (endIndex < fragments.length) endIndex = Math.min(endIndex, fragments.length - MIN_FRAGMENTS);
  return fragments.slice(startIndex, Math.max(endIndex, startIndex + 1));
}

function sumHeights(fragments: Fragment[]): number {
  return fragments.reduce((sum, { height }) => sum + height, 0);
}

/** Returns the HTML of each page. iOS prints through WebKit, which neither repeats `thead` nor numbers pages. */
function paginateBlocks(blocks: readonly Block[]): string[] {
  const pages: string[] = [];
  let pageHtml = '';
  let freeHeight = CONTENT_HEIGHT;
  for (const { fragments, wrapper } of blocks) {
    const overhead = HEIGHTS.gap + (wrapper?.height ?? 0);
    let index = 0;
    while (index < fragments.length) {
      const canSplit = fragments.length - index >= 2 * MIN_FRAGMENTS;
      const minHeight =
        overhead + sumHeights(fragments.slice(index, canSplit ? index + MIN_FRAGMENTS : undefined));
      if (pageHtml !== '' && minHeight > freeHeight) {
        pages.push(pageHtml);
        pageHtml = '';
        freeHeight = CONTENT_HEIGHT;
      }
      const pageFragments = takeFragments(fragments, index, freeHeight - overhead);
      const html = pageFragments.map((fragment) => fragment.html).join('');
      pageHtml += `<div class="block">${wrapper ? wrapper.wrap(html, index > 0) : html}</div>`;
      freeHeight -= overhead + sumHeights(pageFragments);
      index += pageFragments.length;
    }
  }
  return [...pages, pageHtml];
}

/** Renders a paginated HTML document with no external resources. */
export function renderDocument({ title, footerItems, blocks }: DocumentContent): string {
  const footer = escapeHtml(footerItems.filter(Boolean).join(' · '));
  const cssRules = new Set(blocks.flatMap((block) => block.cssRules ?? []));
  const pages = paginateBlocks(blocks);
  const sections = pages.map(
    (pageHtml, index) =>
      `<section class="page"><header>${LOGO_SVG}<b>Daymark</b>${escapeHtml(title)}</header>${pageHtml}` +
      `<footer><span>${footer}</span><span>Page ${index + 1} of ${pages.length}</span></footer></section>`,
  );
  return (
    `<!doctype html><html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=${PAGE.width}">` +
    `<title>${escapeHtml(title)}</title><style>${STYLES}${[...cssRules].join('\n')}</style></head>` +
    `<body>${sections.join('\n')}</body></html>`
  );
}
