import type { ReactNode } from 'react';
import { View } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
import { useTheme } from '@/theme/use-theme';
import { flagSvg } from '@/utils/flags';

const drawings = new Map<string, JsxAST | null>();

function drawingOf(code: string): JsxAST | null {
  const svg = flagSvg(code);
  if (svg && !drawings.has(code)) drawings.set(code, parse(svg));
  return drawings.get(code) ?? null;
}

/** A round flag for a country code or "EU". Screen readers skip it, so name the country beside it. */
export function Flag({ code, size = 34 }: { code: string; size?: number }): ReactNode {
  const backgroundColor = useTheme().colors.inset;
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 2, overflow: 'hidden', backgroundColor }}
    >
      <SvgAst ast={drawingOf(code)} override={{ width: size, height: size }} />
    </View>
  );
}
