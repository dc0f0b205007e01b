import {useAppTranslation} from '../../hooks/useAppTranslation';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import type {JoinProblem} from '../../types/rooms';
import {Banner} from '../common/Banner';

export function JoinProblemBanner({problem}: {problem: JoinProblem}) {
  const t = useAppTranslation('rooms');
  const tGuest = useAppTranslation('guest');

  function getMessage(): string {
    switch (problem.kind) {
      case 'lookAlike':
      case 'foreignCharacter':
        return t(`join.problem.${problem.kind}`, {
          character: problem.character,
        });
      case 'incomplete':
      case 'tooLong':
      case 'foreignQrCode':
      case 'roomNotFound':
      case 'ownRoom':
        return t(`join.problem.${problem.kind}`);
      default:
        return tGuest(`problem.${problem.kind}`);
    }
  }

  return (
    <Banner
      tone="danger"
      message={getMessage()}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    />
  );
}
