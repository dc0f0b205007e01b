import type {ReactNode} from 'react';
import {getLanguage} from '../../../contract/languages';
import {getDirectionMark} from '../../utils/textDirection';
import {AppText, type AppTextProps} from './AppText';

interface SentenceTextProps extends AppTextProps {
  text: string;
  language: string;
  /** Styled spans of `text`, such as search highlights. Defaults to `text`. */
  children?: ReactNode;
}

/** Something that a person said, as a paragraph in its own language's direction. */
export function SentenceText({
  text,
  children = text,
  style,
  ...textProps
}: SentenceTextProps) {
  const {direction} = getLanguage(textProps.language);
  return (
    <AppText
      {...textProps}
      style={[{direction, writingDirection: direction}, style]}>
      {getDirectionMark(text, direction)}
      {children}
    </AppText>
  );
}
