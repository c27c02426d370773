import { LIGHT_COLORS as COLORS, TONES, type Tone } from '@/theme/colors';
import type { Figure } from '../../types/report.types';
import type { DayChart } from '../day-chart';
import { BODY, HEIGHTS, PAGE, SMALL, type TextSize } from './styles';
import { estimateLineCount } from './text-metrics';

/** HTML that is never split across pages, with an upper bound on its height in CSS pixels. */
export interface Fragment {
  html: string;
  height: number;
}

/** A part of a document. A page break can fall between any two of its fragments. */
export interface Block {
  fragments: Fragment[];
  /** Markup repeated around the fragments on each page, such as a table's heading and header row. */
  wrapper?: { height: number; wrap: (html: string, isContinued: boolean) => string };
  /** CSS rules that the fragments need in addition to the shared style sheet. */
  cssRules?: string[];
}

const NOTE_TEXT_WIDTH = PAGE.width - 28;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function createBlock(html: string, height: number): Block {
  return { fragments: [{ html, height }] };
}

function estimateHeight(text: string, { font, line }: TextSize, width = PAGE.width): number {
  return estimateLineCount(text, font, width) * line;
}

export function renderTitle(title: string, subtitle: string): Block {
  return createBlock(
    `<h1>${escapeHtml(title)}</h1><p>${escapeHtml(subtitle)}</p>`,
    HEIGHTS.title + estimateHeight(subtitle, BODY),
  );
}

export function renderCaption(text: string): Block {
  return createBlock(`<p class="small">${escapeHtml(text)}</p>`, estimateHeight(text, SMALL));
}

export function renderFigures(figures: readonly Figure[]): Block {
  const cards = figures.map(
    ({ label, value }) => `<div class="small"><b>${escapeHtml(value)}</b>${escapeHtml(label)}</div>`,
  );
  return createBlock(`<div class="figures">${cards.join('')}</div>`, HEIGHTS.figures);
}

export function renderNote(tone: Tone, heading: string, message: string): Block {
  const { tint, text } = TONES[tone];
  return createBlock(
    `<div class="note" style="background:${COLORS[tint]}">` +
      `<b style="color:${COLORS[text]}">${escapeHtml(heading)}</b><p>${escapeHtml(message)}</p></div>`,
    2 * HEIGHTS.notePadding + BODY.line + estimateHeight(message, BODY, NOTE_TEXT_WIDTH),
  );
}

export function renderDayChart({ segments, legend }: DayChart): Block {
  const bars = segments.map(
    ({ color, dayCount }) => `<i style="flex:${dayCount};background:${COLORS[color]}"></i>`,
  );
  const legendItems = legend.map(
    ({ color, label, dayCount }) =>
      `<span class="legend"><i style="background:${COLORS[color]}"></i>${escapeHtml(label)} <b>${dayCount}</b></span>`,
  );
  return createBlock(
    `<div class="chart small"><div class="bar">${bars.join('')}</div>${legendItems.join('')}</div>`,
    HEIGHTS.chart,
  );
}
