import {StyleSheet, Text} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {findMatchRange} from '../../utils/textSearch';

interface HighlightedTextProps {
  text: string;
  query: string;
}

/** The spans of `text`, with the first match of `query` marked. Use it inside a text component. */
export function HighlightedText({text, query}: HighlightedTextProps) {
  const {accent, tint} = useTheme().tones.warning;
  const range = findMatchRange(text, query);
  if (!range) {
    return text;
  }
  return (
    <>
      {text.slice(0, range.start)}
      <Text
        testID="search-match"
        style={[styles.match, {color: accent, backgroundColor: tint}]}>
        {text.slice(range.start, range.end)}
      </Text>
      {text.slice(range.end)}
    </>
  );
}

const styles = StyleSheet.create({
  match: {fontWeight: '700'},
});
