import {createContext, createElement, useContext} from 'react';
import {
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
  View,
  type ViewProps,
} from 'react-native';
import {interceptProps} from './interceptProps';

const MIRRORED_ALIGNMENTS: Record<string, TextStyle['textAlign']> = {
  left: 'right',
  right: 'left',
};

const DirectionContext = createContext<'ltr' | 'rtl'>('ltr');

/** react-native-web resolves `start` and `end` styles from its `dir` prop, not from the style. */
function addDirProp(props: ViewProps): ViewProps & {dir?: string} {
  const {direction} = StyleSheet.flatten(props.style);
  if (direction !== 'ltr' && direction !== 'rtl') {
    return props;
  }
  return {
    ...props,
    dir: direction,
    children: createElement(
      DirectionContext,
      {value: direction},
      props.children,
    ),
  };
}

/** iOS and Android mirror the `left` and `right` text alignments in a right-to-left layout. */
function useMirroredAlignment(props: TextProps): TextProps {
  const parentDirection = useContext(DirectionContext);
  const {direction = parentDirection, textAlign = 'auto'} = StyleSheet.flatten(
    props.style,
  );
  return direction === 'rtl'
    ? {
        ...props,
        style: [props.style, {textAlign: MIRRORED_ALIGNMENTS[textAlign]}],
      }
    : props;
}

/** Gives the `direction` style its native effect. */
export function emulateLayoutDirection(): void {
  interceptProps(View, addDirProp);
  interceptProps(Text, useMirroredAlignment);
}
