import { LIGHT_COLORS as COLORS, type ColorName } from '@/theme/colors';
import type { CountryCode } from '@/utils/countries';
import { flagSvg } from '@/utils/flags';
import { escapeHtml, type Block, type Fragment } from './blocks';
import { CELL_PADDING, DENSE_ROW, HEADER_ROW, HEIGHTS, PAGE, ROW, SMALL, type RowSize } from './styles';
import { estimateLineCount } from './text-metrics';

interface Column {
  label: string;
  /** In CSS pixels. Exactly one column omits it and takes the remaining width. */
  width?: number;
  alignRight?: boolean;
}

/** Plain text, or bold text with an optional color or flag. */
export type Cell = string | { text: string; color?: ColorName; flag?: CountryCode | null };

interface TableContent {
  heading: string;
  columns: Column[];
  rows: Cell[][];
  isDense?: boolean;
  /** Printed as the last row, so that a page break cannot separate it from the table. */
  footnote?: string;
}

/** The width of a flag and its margin, in CSS pixels. */
const FLAG_WIDTH = 23;
const BOLD_WIDTH_FACTOR = 1.06;

function renderCell(cell: Cell): string {
  if (typeof cell === 'string') return escapeHtml(cell);
  const style = cell.color ? ` style="color:${COLORS[cell.color]}"` : '';
  const text = `<b${style}>${escapeHtml(cell.text)}</b>`;
  return cell.flag ? `<span class="flagged"><i class="flag-${cell.flag}"></i>${text}</span>` : text;
}

function estimateCellLines(cell: Cell, fontSize: number, columnWidth: number): number {
  const textWidth = columnWidth - 2 * CELL_PADDING;
  if (typeof cell === 'string') return estimateLineCount(cell, fontSize, textWidth);
  return estimateLineCount(cell.text, fontSize * BOLD_WIDTH_FACTOR, textWidth - (cell.flag ? FLAG_WIDTH : 0));
}

/** Returns one CSS rule per distinct flag in `rows`, so that each image is embedded once. */
function buildFlagRules(rows: Cell[][]): string[] {
  const countries = new Set<CountryCode>();
  for (const cell of rows.flat()) {
    if (typeof cell !== 'string' && cell.flag) countries.add(cell.flag);
  }
  return [...countries].map(
    (country) =>
      `.flag-${country}{background-image:url("data:image/svg+xml,${encodeURIComponent(flagSvg(country) ?? '')}")}`,
  );
}

function renderFootnote(text: string, columnCount: number): Fragment {
  return {
    html: `<tr><td class="small" colspan="${columnCount}">${escapeHtml(text)}</td></tr>`,
    height: estimateCellLines(text, SMALL.font, PAGE.width) * SMALL.line + 2 * ROW.padding,
  };
}

/** Renders a table whose heading and header row repeat on each page. It is omitted if `rows` is empty. */
export function renderTable({ heading, columns, rows, isDense, footnote }: TableContent): Block {
  const remainingWidth = columns.reduce((remainder, { width = 0 }) => remainder - width, PAGE.width);

  function renderRow(tag: 'th' | 'td', cells: readonly Cell[], { font, line, padding }: RowSize): Fragment {
    let lineCount = 1;
    let html = '';
    columns.forEach(({ width = remainingWidth, alignRight }, index) => {
      const cell = cells[index] ?? '';
      lineCount = Math.max(lineCount, estimateCellLines(cell, font, width));
      html += `<${tag}${alignRight ? ' class="right"' : ''}>${renderCell(cell)}</${tag}>`;
    });
    return { html: `<tr>${html}</tr>`, height: lineCount * line + 2 * padding + 1 };
  }

  const headerCells = columns.map(({ label }): Cell => ({ text: label, color: 'secondary' }));
  const header = renderRow('th', headerCells, HEADER_ROW);
  const columnTags = columns.map(({ width = remainingWidth }) => `<col style="width:${width}px">`).join('');
  const fragments = rows.map((cells) => renderRow('td', cells, isDense ? DENSE_ROW : ROW));
  if (footnote && rows.length > 0) fragments.push(renderFootnote(footnote, columns.length));
  return {
    fragments,
    cssRules: buildFlagRules(rows),
    wrapper: {
      height: HEIGHTS.heading + header.height,
      wrap: (html, isContinued) =>
        `<h2>${escapeHtml(heading)}${isContinued ? ' <span class="small">continued</span>' : ''}</h2>` +
        `<table${isDense ? ' class="dense"' : ''}><colgroup>${columnTags}</colgroup>` +
        `<thead>${header.html}</thead><tbody>${html}</tbody></table>`,
    },
  };
}
