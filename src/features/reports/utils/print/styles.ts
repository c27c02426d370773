import { PAPER } from '@/services/printer/printer.types';
import { LIGHT_COLORS as COLORS } from '@/theme/colors';

/** In CSS pixels. The printable height is 960 on Android and at least 900 on iOS. */
export const PAGE = { width: 720, height: 896, header: 44, footer: 30 };

export interface TextSize {
  font: number;
  line: number;
}

export interface RowSize extends TextSize {
  /** Vertical padding. */
  padding: number;
}

export const BODY: TextSize = { font: 11, line: 16 };
export const SMALL: TextSize = { font: 10, line: 14 };
export const ROW: RowSize = { ...BODY, padding: 5 };
export const DENSE_ROW: RowSize = { font: 9, line: 12, padding: 3 };
export const HEADER_ROW: RowSize = { font: 9, line: 12, padding: 6 };
export const CELL_PADDING = 7;

/** Fixed heights in CSS pixels. `gap` is the space above each block. */
export const HEIGHTS = { title: 38, heading: 30, figures: 66, chart: 38, gap: 12, notePadding: 10 };

const getFontCss = ({ font: size, line }: TextSize): string => `font-size:${size}px;line-height:${line}px`;
const getCellCss = (size: RowSize): string =>
  `${getFontCss(size)};padding:${size.padding}px ${CELL_PADDING}px`;

export const STYLES = `
@page{size:${PAPER.width}pt ${PAPER.height}pt;margin:${PAPER.margin}pt}
*{box-sizing:border-box;margin:0}
html{-webkit-text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{width:${PAGE.width}px;margin:0 auto;font-family:-apple-system,Roboto,Helvetica,Arial,sans-serif;${getFontCss(BODY)};color:${COLORS.body};overflow-wrap:break-word}
b,h1,h2{color:${COLORS.heading}}
.page{position:relative;min-height:${PAGE.height}px;padding-bottom:${PAGE.footer}px}
.page+.page{page-break-before:always}
header{display:flex;align-items:center;gap:8px;height:${PAGE.header}px;padding-bottom:12px;border-bottom:2px solid ${COLORS.chart};color:${COLORS.secondary}}
header svg{width:26px;height:26px}
header b{flex:1;font-size:15px;letter-spacing:-.3px}
footer{position:absolute;left:0;right:0;bottom:0;display:flex;justify-content:space-between;gap:16px;font-size:9px;line-height:12px;color:${COLORS.secondary}}
footer span+span{white-space:nowrap}
.block{padding-top:${HEIGHTS.gap}px}
h1{font-size:26px;line-height:${HEIGHTS.title}px;letter-spacing:-.7px}
h2{padding-top:6px;font-size:13px;line-height:18px;height:${HEIGHTS.heading}px}
.small{${getFontCss(SMALL)};color:${COLORS.secondary}}
.figures{display:flex;gap:10px;height:${HEIGHTS.figures}px}
.figures div{flex:1;padding:10px 14px;border:1px solid ${COLORS.border};border-radius:12px}
.figures b{display:block;font-size:22px;line-height:28px;letter-spacing:-.5px}
.note{padding:${HEIGHTS.notePadding}px 14px;border-radius:12px}
.chart{height:${HEIGHTS.chart}px}
.bar{display:flex;height:14px;margin-bottom:8px;border-radius:4px;overflow:hidden}
.legend i{display:inline-block;width:8px;height:8px;margin-right:5px;border-radius:4px}
.legend{margin-right:16px}
table{width:100%;table-layout:fixed;border-spacing:0;font-variant-numeric:tabular-nums}
th{${getCellCss(HEADER_ROW)};text-align:left;vertical-align:bottom;background:${COLORS.inset};color:${COLORS.secondary}}
th:first-child{border-radius:6px 0 0 6px}
th:last-child{border-radius:0 6px 6px 0}
td{${getCellCss(ROW)};vertical-align:top;border-bottom:1px solid ${COLORS.border}}
td.small{border:0}
.dense td{${getCellCss(DENSE_ROW)}}
.right{text-align:right}
.flagged{display:flex;gap:7px}
.flagged i{flex:none;width:16px;height:16px;border-radius:8px;background-size:cover}
`;
