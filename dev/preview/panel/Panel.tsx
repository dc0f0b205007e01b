import {useSyncExternalStore} from 'react';
import type {PermissionStatus} from '../../../app/types/permission';
import type {
  DevControls,
  DeviceState,
  NetworkState,
} from '../../fakes/devControls';
import {DIALOGUES} from '../../seed/dialogues';
import {Section, SelectField, SwitchField, TextAction} from './fields';
import {ProviderSwitch} from './ProviderSwitch';
import {TestLogins} from './TestLogins';

const DIALOGUE_LABELS = Object.fromEntries(
  DIALOGUES.map(({id, title}) => [id, title]),
);
const NETWORK_LABELS: Record<NetworkState, string> = {
  connected: 'Online',
  disconnected: 'Offline',
  unresponsive: 'Dropped silently',
};
const PERMISSION_LABELS: Record<PermissionStatus, string> = {
  granted: 'Granted',
  undetermined: 'Not asked yet',
  denied: 'Denied',
};
const FONT_SCALE_LABELS: Record<string, string> = {
  '1.00': '100%',
  '1.30': '130%',
  '1.60': '160%',
  '2.00': '200%',
};

interface SectionProps {
  controls: DevControls;
  state: DeviceState;
}

function SpeechSection({controls, state}: SectionProps) {
  return (
    <Section title="Speech">
      <SelectField
        label="Dialogue"
        value={state.dialogueId}
        optionLabels={DIALOGUE_LABELS}
        onChange={controls.selectDialogue}
      />
      <TextAction
        label="Sentence for the next mic press"
        placeholder="Or type the next sentence"
        actionLabel="Queue"
        onSubmit={controls.queueSpeech}
      />
      <p>Each mic press speaks a queued sentence, or the next line.</p>
    </Section>
  );
}

function NetworkSection({controls, state}: SectionProps) {
  return (
    <Section title="Network">
      <SelectField
        label="Connection"
        value={state.network}
        optionLabels={NETWORK_LABELS}
        onChange={network =>
          network === 'unresponsive'
            ? controls.dropNetworkSilently()
            : controls.setNetworkConnected(network === 'connected')
        }
      />
      <ProviderSwitch
        label="Translation fails"
        controlName="shouldFailTranslate"
      />
      <ProviderSwitch
        label="Read-aloud fails"
        controlName="shouldFailSynthesize"
      />
    </Section>
  );
}

function LinksSection({controls}: Pick<SectionProps, 'controls'>) {
  return (
    <Section title="Links">
      <TextAction
        label="Deep link"
        placeholder="maju://translate"
        actionLabel="Open"
        onSubmit={controls.openDeepLink}
      />
      <TextAction
        label="QR code text"
        placeholder="QR code: maju://join/K7M4QP"
        actionLabel="Scan"
        onSubmit={controls.scanQrCode}
      />
    </Section>
  );
}

function SystemSection({controls, state}: SectionProps) {
  return (
    <Section title="System settings">
      <SelectField
        label="Microphone"
        value={state.permissions.microphone}
        optionLabels={PERMISSION_LABELS}
        onChange={status => controls.setPermission('microphone', status)}
      />
      <SelectField
        label="Camera"
        value={state.permissions.camera}
        optionLabels={PERMISSION_LABELS}
        onChange={status => controls.setPermission('camera', status)}
      />
      <SelectField
        label="Text size"
        value={state.fontScale.toFixed(2)}
        optionLabels={FONT_SCALE_LABELS}
        onChange={fontScale => controls.setFontScale(Number(fontScale))}
      />
      <SwitchField
        label="Screen reader"
        isChecked={state.isScreenReaderEnabled}
        onChange={controls.setScreenReaderEnabled}
      />
      <SwitchField
        label="App in the background"
        isChecked={!state.isAppInForeground}
        onChange={isOn => controls.setAppInForeground(!isOn)}
      />
    </Section>
  );
}

interface PanelProps {
  controls: DevControls;
  onRelaunch(): void;
}

export function Panel({controls, onRelaunch}: PanelProps) {
  const state = useSyncExternalStore(
    controls.subscribeToDeviceState,
    controls.getDeviceState,
  );
  return (
    <>
      <TestLogins />
      <SpeechSection controls={controls} state={state} />
      <NetworkSection controls={controls} state={state} />
      <LinksSection controls={controls} />
      <SystemSection controls={controls} state={state} />
      <button onClick={onRelaunch}>Force-quit and relaunch</button>
    </>
  );
}
