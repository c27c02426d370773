// The widget library renders without React, so React Compiler must not add hooks to this file.
'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  type ClickActionProps,
  type FlexWidgetStyle,
  type WidgetInfo,
} from 'react-native-android-widget';
import { TONES, type Colors } from '@/theme/colors';
import { LOGO_SVG } from '@/theme/logo';
import type { Day } from '@/utils/day';
import type { WidgetCount, WidgetMessage, WidgetSnapshot, WidgetVisa } from '../widgets.types';
import {
  getColor,
  renderHeader,
  renderLockIcon,
  renderProgressBar,
  renderProgressRing,
  renderSvg,
  renderText,
  scaleSize,
  type WidgetTheme,
} from './primitives';

export type WidgetFrame = Pick<WidgetInfo, 'widgetName' | 'width' | 'height'>;

/** The receivers declared in plugins/with-widgets.js, with the sizes in dp at which `scale` is 1. */
export const WIDGET_FRAMES = {
  small: { widgetName: 'DayCountWidget', width: 158, height: 158 },
  medium: { widgetName: 'VisaDeadlineWidget', width: 338, height: 158 },
} satisfies Record<string, WidgetFrame>;

const PANE_PADDING = 14;
const MATCH_PARENT = { width: 'match_parent', height: 'match_parent' } as const;

function getLinkProps(link: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: link }, accessibilityLabel };
}

function getPaneStyle(theme: WidgetTheme, weight = 1): FlexWidgetStyle {
  return {
    flex: weight,
    width: 0,
    height: 'match_parent',
    padding: scaleSize(theme, PANE_PADDING),
    justifyContent: 'space-between',
  };
}

function renderMessagePane(theme: WidgetTheme, { title, body, locked, link }: WidgetMessage): ReactElement {
  return (
    <FlexWidget {...getLinkProps(link, `${title}. ${body}`)} style={getPaneStyle(theme)}>
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' }}>
        {renderSvg(theme, LOGO_SVG, 36)}
        {locked && renderLockIcon(theme)}
      </FlexWidget>
      <FlexWidget style={{ flexGap: scaleSize(theme, 2) }}>
        {renderText(theme, title, { size: 15, color: 'heading', font: 'bold', maxLines: 2 })}
        {renderText(theme, body, { size: 12, color: 'secondary', maxLines: 2 })}
      </FlexWidget>
    </FlexWidget>
  );
}

function renderCountPane(theme: WidgetTheme, count: WidgetCount): ReactElement {
  return (
    <FlexWidget {...getLinkProps(count.link, count.summary)} style={getPaneStyle(theme)}>
      {renderHeader(theme, count)}
      <FlexWidget>
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-end', flexGap: scaleSize(theme, 4) }}>
          {renderText(theme, count.value, { size: 36, color: 'heading', font: 'extraBold' })}
          <FlexWidget style={{ paddingBottom: scaleSize(theme, 6) }}>
            {renderText(theme, count.valueLabel, { size: 12, color: 'secondary' })}
          </FlexWidget>
        </FlexWidget>
        {renderText(theme, count.warning ?? count.caption, {
          size: 12,
          color: count.warning ? 'warning' : 'secondary',
        })}
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', flexGap: scaleSize(theme, 4) }}>
        {renderProgressBar(theme, count)}
        {renderText(theme, count.headline, { size: 12, color: TONES[count.tone].text, font: 'bold' })}
      </FlexWidget>
    </FlexWidget>
  );
}

function renderRingPane(theme: WidgetTheme, count: WidgetCount): ReactElement {
  const ringSize = count.warning ? 82 : 98;
  return (
    <FlexWidget
      {...getLinkProps(count.link, count.summary)}
      style={{ ...getPaneStyle(theme, 45), paddingHorizontal: scaleSize(theme, 11), alignItems: 'center' }}
    >
      {renderHeader(theme, count)}
      <OverlapWidget style={{ width: scaleSize(theme, ringSize), height: scaleSize(theme, ringSize) }}>
        {renderProgressRing(theme, count, ringSize)}
        <FlexWidget style={{ ...MATCH_PARENT, alignItems: 'center', justifyContent: 'center' }}>
          {renderText(theme, count.value, { size: ringSize * 0.28, color: 'heading', font: 'extraBold' })}
          <FlexWidget style={{ marginTop: scaleSize(theme, -3) }}>
            {renderText(theme, count.valueLabel, { size: 11, color: 'secondary' })}
          </FlexWidget>
        </FlexWidget>
      </OverlapWidget>
      {count.warning && renderText(theme, count.warning, { size: 11, color: 'warning' })}
    </FlexWidget>
  );
}

function renderVisaPane(theme: WidgetTheme, visa: WidgetVisa): ReactElement {
  return (
    <FlexWidget {...getLinkProps(visa.link, visa.summary)} style={getPaneStyle(theme, 55)}>
      {renderHeader(theme, visa, 19)}
      <FlexWidget>
        {renderText(theme, visa.headline, { size: 22, color: TONES[visa.tone].text, font: 'extraBold' })}
        <FlexWidget style={{ flexDirection: 'row', flexGap: scaleSize(theme, 3) }}>
          {renderText(theme, visa.detail, { size: 12, color: 'secondary', maxLines: visa.date ? 1 : 2 })}
          {visa.date && renderText(theme, visa.date, { size: 12, color: 'heading', font: 'bold' })}
        </FlexWidget>
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', flexGap: scaleSize(theme, 4) }}>
        {renderProgressBar(theme, visa)}
        {visa.usage && renderText(theme, visa.usage, { size: 11, color: 'secondary', maxLines: 2 })}
      </FlexWidget>
    </FlexWidget>
  );
}

/** Returns the element tree of the widget in `frame` for the local date `day`. */
export function renderWidget(
  snapshot: WidgetSnapshot,
  day: Day,
  frame: WidgetFrame,
  colors: Colors,
): ReactElement {
  const isMedium = frame.widgetName === WIDGET_FRAMES.medium.widgetName;
  const baseFrame = isMedium ? WIDGET_FRAMES.medium : WIDGET_FRAMES.small;
  const theme = { colors, scale: Math.min(frame.width / baseFrame.width, frame.height / baseFrame.height) };
  // After a westward flight `day` can precede the first entry, which is then the closest one.
  const entry = snapshot.entries.find((candidate) => candidate.day >= day);
  const cardStyle: FlexWidgetStyle = {
    ...MATCH_PARENT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 22,
    backgroundColor: getColor(theme, 'card'),
  };

  if (!entry) return <FlexWidget style={cardStyle}>{renderMessagePane(theme, snapshot.message)}</FlexWidget>;
  if (!isMedium) return <FlexWidget style={cardStyle}>{renderCountPane(theme, entry.count)}</FlexWidget>;
  const dividerHeight = frame.height - 2 * scaleSize(theme, PANE_PADDING);
  return (
    <FlexWidget style={cardStyle}>
      {renderRingPane(theme, entry.count)}
      <FlexWidget style={{ width: 1, height: dividerHeight, backgroundColor: getColor(theme, 'border') }} />
      {renderVisaPane(theme, entry.visa)}
    </FlexWidget>
  );
}
