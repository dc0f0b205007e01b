import Ionicons from '@react-native-vector-icons/ionicons/static';
import {useWindowDimensions} from 'react-native';

/** The 390 by 844 screen with its bezel. */
const FRAME_WIDTH = 414;
const FRAME_HEIGHT = 868;
const PAGE_GAP = 24;
const PANEL_WIDTH = 380;

const STATUS_ICONS = ['cellular', 'wifi', 'battery-full'] as const;

interface PhoneFrameProps {
  phoneNumber: number;
  phoneCount: number;
  isHighlighted: boolean;
  onLoad(phoneWindow: Window): void;
}

/** Only the first phone receives the page's `link` parameter. */
function getPhoneUrl(phoneNumber: number): string {
  const parameters = new URLSearchParams(
    phoneNumber === 1 ? location.search : '',
  );
  parameters.set('phone', String(phoneNumber));
  return `?${parameters}`;
}

/** The app runs in an iframe, because its modals attach to the document's body. */
export function PhoneFrame({
  phoneNumber,
  phoneCount,
  isHighlighted,
  onLoad,
}: PhoneFrameProps) {
  const {width, height} = useWindowDimensions();
  const availableWidth = width - PANEL_WIDTH - PAGE_GAP * (phoneCount + 2);
  const scale = Math.min(
    1,
    (height - 2 * PAGE_GAP) / FRAME_HEIGHT,
    availableWidth / phoneCount / FRAME_WIDTH,
  );

  return (
    <div style={{width: FRAME_WIDTH * scale, height: FRAME_HEIGHT * scale}}>
      <div
        className="frame"
        data-highlighted={isHighlighted}
        style={{transform: `scale(${scale})`}}>
        <iframe
          title={`Phone ${phoneNumber}`}
          src={getPhoneUrl(phoneNumber)}
          allow="autoplay"
          onLoad={event => onLoad(event.currentTarget.contentWindow!)}
        />
        <div className="status-bar" aria-hidden>
          <span>9:41</span>
          <span>
            {STATUS_ICONS.map(name => (
              <Ionicons key={name} name={name} size={17} color="white" />
            ))}
          </span>
        </div>
        <div className="camera-cutout" />
        <div className="home-indicator" />
      </div>
    </div>
  );
}
