import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** In a browser, Text and TextInput are `forwardRef` objects. */
type BrowserTextComponent = { render: (props: TextProps, ref: Ref<unknown>) => ReactNode };

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
  if (props.allowFontScaling === false || fontSize === undefined) return props;

  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  return {
    ...props,
    style: [props.style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }],
  };
}

/** A browser has no text size setting. This scales text and reports `fontScale` as a phone does. */
export function emulateBrowserTextScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale });

  for (const component of [Text, TextInput] as unknown as BrowserTextComponent[]) {
    const renderComponent = component.render;
    component.render = (props, ref) => renderComponent(scaleTextProps(props, fontScale), ref);
  }
}
