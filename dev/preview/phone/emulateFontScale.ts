import {createContext, createElement, useContext} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  useWindowDimensions,
} from 'react-native';
import type {ObservableValue} from '../../../app/services/interfaces/device';
import {interceptProps} from './interceptProps';

const DEFAULT_FONT_SIZE = 14;

type ScalableProps = Pick<
  TextProps,
  'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'
>;

/** The scaling props of the enclosing `Text`, which a nested `Text` inherits. */
const ParentTextContext = createContext<ScalableProps | null>(null);

function useScaledProps<Props extends ScalableProps>(props: Props): Props {
  const parent = useContext(ParentTextContext);
  const {fontScale} = useWindowDimensions();
  const {
    allowFontScaling = parent?.allowFontScaling ?? true,
    maxFontSizeMultiplier = parent?.maxFontSizeMultiplier,
  } = props;
  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
    : 1;
  const {fontSize = parent ? undefined : DEFAULT_FONT_SIZE, lineHeight} =
    StyleSheet.flatten(props.style);
  const scaledStyle = scale !== 1 && {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return {
    ...props,
    allowFontScaling,
    maxFontSizeMultiplier,
    style: [props.style, scaledStyle],
  };
}

function useScaledTextProps(props: TextProps): TextProps {
  const value = useScaledProps(props);
  return {
    ...value,
    children: createElement(ParentTextContext, {value}, props.children),
  };
}

/** react-native-web always reports a font scale of 1, and scales no text. */
export function emulateFontScale(fontScale: ObservableValue<number>): void {
  let currentScale = 1;
  function applyScale(): void {
    Dimensions.get('window').fontScale = currentScale;
  }
  // This listener is the first, so it corrects the dimensions before any component reads them.
  Dimensions.addEventListener('change', applyScale);
  fontScale.subscribe(scale => {
    currentScale = scale;
    applyScale();
    window.visualViewport?.dispatchEvent(new Event('resize'));
  });

  interceptProps(Text, useScaledTextProps);
  interceptProps(TextInput, useScaledProps);
}
