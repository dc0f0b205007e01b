import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSessionView} from '../../context/SessionContext';
import {useAppSelector} from '../../redux/hooks';
import {SessionBar} from './SessionBar';
import {SpeakerPane} from './SpeakerPane';
import {StackedLayout} from './StackedLayout';

/** Arranges the bar and the panes for a room, or for the layout setting. */
export function SessionLayout({isEnding}: {isEnding: boolean}) {
  const {isRoom, ownerSpeaker} = useSessionView();
  const layout = useAppSelector(state => state.settings.layout);
  const insets = useSafeAreaInsets();

  if (isRoom || layout === 'stacked') {
    return (
      <>
        <SessionBar isEnding={isEnding} insetTop={insets.top} />
        {isRoom ? (
          <SpeakerPane speaker={ownerSpeaker} insetBottom={insets.bottom} />
        ) : (
          <StackedLayout insetBottom={insets.bottom} />
        )}
      </>
    );
  }
  return (
    <>
      {layout === 'splitRotated' ? (
        <SpeakerPane isRotated speaker="B" insetBottom={insets.top} />
      ) : (
        <SpeakerPane speaker="B" insetTop={insets.top} />
      )}
      <SessionBar isEnding={isEnding} />
      <SpeakerPane speaker="A" insetBottom={insets.bottom} />
    </>
  );
}
