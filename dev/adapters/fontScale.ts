import { type ReactNode, useSyncExternalStore } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

import { createEmitter } from './emitter';

type TextRenderer = { render(props: TextProps, ref: unknown): ReactNode };

function getScaledStyle(props: TextProps, fontScale: number): TextStyle | null {
  if (fontScale === 1 || props.allowFontScaling === false) return null;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
}

/**
 * Emulates the phone's text size setting, which react-native-web lacks, and returns its setter. It honours
 * `allowFontScaling` and `maxFontSizeMultiplier`, and `useWindowDimensions` reports the scale.
 * Call it before the first render.
 */
export function installFontScale(initialScale: number): (scale: number) => void {
  const scaleChanges = createEmitter<number>();
  let fontScale = initialScale;

  for (const component of [Text, TextInput] as unknown as TextRenderer[]) {
    const { render } = component;
    component.render = function ScaledText(props, ref) {
      const scale = useSyncExternalStore(scaleChanges.addListener, () => fontScale);
      const scaledStyle = getScaledStyle(props, scale);
      return render(scaledStyle ? { ...props, style: [props.style, scaledStyle] } : props, ref);
    };
  }

  // A resize resets the dimensions. This listener is the first, so later ones see the scale.
  const updateDimensions = () => Object.assign(Dimensions.get('window'), { fontScale });
  updateDimensions();
  Dimensions.addEventListener('change', updateDimensions);

  return (scale) => {
    fontScale = scale;
    scaleChanges.emit(scale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
