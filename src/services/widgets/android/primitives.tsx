// The widget library renders without React, so React Compiler must not add hooks to this file.
'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import { TONES, type ColorName, type Colors } from '@/theme/colors';
import { FONTS } from '@/theme/typography';
import { flagSvg } from '@/utils/flags';
import type { WidgetPane } from '../widgets.types';

/** Passed as an argument because the library renders without React, so hooks and context are unavailable. */
export interface WidgetTheme {
  colors: Colors;
  /** The ratio of the launcher's widget size to the size that the layout is designed for. */
  scale: number;
}

interface TextOptions {
  size: number;
  color: ColorName;
  font?: keyof typeof FONTS;
  maxLines?: number;
}

const RING_RADIUS = 45;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

/** The library reads layout weights as integers. */
const BAR_TOTAL_WEIGHT = 1000;

export function scaleSize({ scale }: WidgetTheme, size: number): number {
  return Math.round(size * scale);
}

export function getColor({ colors }: WidgetTheme, name: ColorName): HexColor {
  return colors[name] as HexColor;
}

function wrapSvg(shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${shapes}</svg>`;
}

export function renderText(
  theme: WidgetTheme,
  text: string,
  { size, color, font = 'medium', maxLines = 1 }: TextOptions,
): ReactElement {
  const fontSize = size * theme.scale;
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontFamily: FONTS[font],
        fontSize,
        letterSpacing: fontSize * -0.02,
        color: getColor(theme, color),
      }}
    />
  );
}

export function renderSvg(theme: WidgetTheme, svg: string, size: number): ReactElement {
  return <SvgWidget svg={svg} style={{ width: scaleSize(theme, size), height: scaleSize(theme, size) }} />;
}

export function renderLockIcon(theme: WidgetTheme): ReactElement {
  const color = theme.colors.secondary;
  const shapes =
    `<path d="M33 46V29a17 17 0 0 1 34 0v17" fill="none" stroke-width="9" stroke="${color}"/>` +
    `<rect x="16" y="42" width="68" height="52" rx="11" fill="${color}"/>`;
  return renderSvg(theme, wrapSvg(shapes), 16);
}

/** A `title` longer than `maxLineLength` characters wraps onto two lines in a smaller size. */
export function renderHeader(
  theme: WidgetTheme,
  { flag, title }: WidgetPane,
  maxLineLength = 14,
): ReactElement {
  const titleOptions = title.length > maxLineLength ? { size: 11, maxLines: 2 } : { size: 13 };
  const svg = flag && flagSvg(flag);
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: scaleSize(theme, 6) }}>
      {svg && (
        <FlexWidget style={{ borderRadius: scaleSize(theme, 20) / 2, overflow: 'hidden' }}>
          {renderSvg(theme, svg, 20)}
        </FlexWidget>
      )}
      {renderText(theme, title, { ...titleOptions, color: 'heading', font: 'bold' })}
    </FlexWidget>
  );
}

export function renderProgressBar(theme: WidgetTheme, { progress, tone }: WidgetPane): ReactElement | null {
  if (progress === null) return null;
  const height = scaleSize(theme, 7);
  const shape = { height, borderRadius: height / 2 };
  const filledWeight = Math.round(progress * BAR_TOTAL_WEIGHT);
  return (
    <FlexWidget
      style={{
        ...shape,
        width: 'match_parent',
        flexDirection: 'row',
        backgroundColor: getColor(theme, 'border'),
      }}
    >
      <FlexWidget
        style={{ ...shape, width: 0, flex: filledWeight, backgroundColor: getColor(theme, TONES[tone].fill) }}
      />
      <FlexWidget style={{ width: 0, flex: BAR_TOTAL_WEIGHT - filledWeight }} />
    </FlexWidget>
  );
}

export function renderProgressRing(
  theme: WidgetTheme,
  { progress, tone }: WidgetPane,
  size: number,
): ReactElement {
  const { tint, fill } = TONES[tone];
  const geometry = `cx="50" cy="50" r="${RING_RADIUS}" fill="none" stroke-width="9.5"`;
  const track = `<circle ${geometry} stroke="${theme.colors[tint]}"/>`;
  if (!progress) return renderSvg(theme, wrapSvg(track), size);
  const dashes = `stroke-dasharray="${RING_CIRCUMFERENCE * progress} ${RING_CIRCUMFERENCE}"`;
  const arc = `<circle ${geometry} ${dashes} stroke="${theme.colors[fill]}" stroke-linecap="round" transform="rotate(-90 50 50)"/>`;
  return renderSvg(theme, wrapSvg(track + arc), size);
}
