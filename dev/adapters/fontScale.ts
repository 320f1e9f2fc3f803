import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

type TextRenderer = { render(props: TextProps, ref: unknown): ReactNode };

function getScaledStyle(props: TextProps, fontScale: number): TextStyle {
  if (props.allowFontScaling === false) return {};
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
}

/**
 * Emulates the phone's text size setting, which react-native-web lacks. It honours `allowFontScaling` and
 * `maxFontSizeMultiplier`, and `useWindowDimensions` reports the scale. Call it before the first render.
 */
export function emulateFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as TextRenderer[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
  }
  const applyFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
