import {Text} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {findMatchRange} from '../../utils/textSearch';

/** A hexadecimal alpha channel of 30%. */
const HIGHLIGHT_ALPHA = '4D';

interface HighlightedTextProps {
  text: string;
  query: string;
}

/**
 * The spans of `text`, with the first match of `query` marked. Use it inside a text component.
 * Only the colors change, because a change of weight would split joined letters.
 */
export function HighlightedText({text, query}: HighlightedTextProps) {
  const theme = useTheme();
  const range = findMatchRange(text, query);
  if (!range) {
    return text;
  }
  const backgroundColor = `${theme.tones.staff.accent}${HIGHLIGHT_ALPHA}`;
  return (
    <>
      {text.slice(0, range.start)}
      <Text testID="search-match" style={{color: theme.text, backgroundColor}}>
        {text.slice(range.start, range.end)}
      </Text>
      {text.slice(range.end)}
    </>
  );
}
