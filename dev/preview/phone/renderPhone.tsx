import type {Root} from 'react-dom/client';
import App from '../../../App';
import {createDevControls} from '../../fakes/createDevControls';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {createDevServices} from './createDevServices';
import {emulateFontScale} from './emulateFontScale';
import {emulateLayoutDirection} from './emulateLayoutDirection';
import {emulatePressTiming} from './emulatePressTiming';

/** Removes the parameter, because a relaunch does not repeat the link that launched the app. */
function takeLinkParameter(): string | null {
  const url = new URL(location.href);
  const link = url.searchParams.get('link');
  url.searchParams.delete('link');
  history.replaceState(null, '', url);
  return link;
}

export function renderPhone(root: Root): void {
  const phoneNumber = new URLSearchParams(location.search).get('phone') || '1';
  const deviceId = `phone-${phoneNumber}`;
  const device = createFakeDevice({deviceId, initialUrl: takeLinkParameter()});
  window.devControls = createDevControls(device);

  document.body.classList.add('phone');
  document.body.classList.toggle('framed', window.frameElement !== null);
  emulateFontScale(device.deviceState.select(({fontScale}) => fontScale));
  emulateLayoutDirection();
  emulatePressTiming();

  root.render(<App services={createDevServices(device.services, deviceId)} />);
}
