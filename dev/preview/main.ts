import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/600.css';
import '@fontsource/roboto/700.css';
import '@fontsource/roboto/800.css';
import './page.css';
import {createRoot} from 'react-dom/client';
import {renderPhone} from './phone/renderPhone';

const MIN_PANEL_WINDOW_WIDTH = 860;

const root = createRoot(document.getElementById('root')!);
const hasPhoneParameter = new URLSearchParams(location.search).has('phone');

if (hasPhoneParameter || window.innerWidth < MIN_PANEL_WINDOW_WIDTH) {
  renderPhone(root);
} else {
  import('./panel/renderDesktop').then(({renderDesktop}) =>
    renderDesktop(root),
  );
}
