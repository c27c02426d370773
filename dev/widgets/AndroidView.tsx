import { Children, isValidElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View, type TextStyle, type ViewStyle } from 'react-native';
import {
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  type SvgWidgetProps,
  type TextWidgetProps,
} from 'react-native-android-widget';
import { SvgXml } from 'react-native-svg';
import { openLink } from '../browser/open-link';

function toDimension(length: FlexWidgetStyle['width']): number | '100%' | undefined {
  if (length === 'match_parent') return '100%';
  return length === 'wrap_content' ? undefined : length;
}

function toViewStyle({ width, height, flexGap, ...rest }: FlexWidgetStyle = {}): ViewStyle {
  return {
    alignItems: 'flex-start',
    maxWidth: '100%',
    ...(rest as ViewStyle),
    width: toDimension(width),
    height: toDimension(height),
    gap: flexGap,
  };
}

/** Renders a react-native-android-widget element tree with React Native views. */
export function AndroidView({ node }: { node: ReactNode }): ReactNode {
  if (!isValidElement(node)) return null;
  if (node.type === TextWidget) {
    const { text, maxLines, style } = node.props as TextWidgetProps;
    return (
      <Text numberOfLines={maxLines} style={[style as TextStyle, { flexShrink: 1 }]}>
        {text}
      </Text>
    );
  }
  if (node.type === SvgWidget) {
    const { svg, style } = node.props as SvgWidgetProps;
    return (
      <View aria-hidden style={toViewStyle(style)}>
        <SvgXml xml={String(svg)} width="100%" height="100%" />
      </View>
    );
  }

  const { children, style, clickActionData, accessibilityLabel } = node.props as FlexWidgetProps;
  const content = Children.map(children as ReactNode, (child) =>
    node.type === OverlapWidget ? (
      <View style={StyleSheet.absoluteFill}>
        <AndroidView node={child} />
      </View>
    ) : (
      <AndroidView node={child} />
    ),
  );
  if (!clickActionData) return <View style={toViewStyle(style)}>{content}</View>;
  return (
    <Pressable
      role="link"
      aria-label={accessibilityLabel}
      style={toViewStyle(style)}
      onPress={() => openLink(String(clickActionData.uri))}
    >
      {content}
    </Pressable>
  );
}
