import type {FakeDevice} from './createFakeDevice';
import type {DevControls} from './devControls';
import {createResultsScript, createSpeechScript} from './recognitionScript';

export function createDevControls({
  services,
  deviceState,
  dialogueReader,
  camera,
}: FakeDevice): DevControls {
  const {recognizer, permissions} = services;

  function setAppInForeground(isAppInForeground: boolean): void {
    deviceState.update({isAppInForeground});
  }

  /** The app rereads a system setting when it returns to the foreground. */
  function changeSystemSetting(applyChange: () => void): void {
    const wasInForeground = deviceState.get().isAppInForeground;
    setAppInForeground(false);
    applyChange();
    setAppInForeground(wasInForeground);
  }

  return {
    queueRecognitionResults(results) {
      recognizer.queuedScripts.push(createResultsScript(results));
    },
    queueSpeech(text) {
      recognizer.queuedScripts.push(createSpeechScript(text));
    },
    queueRecognitionError(error) {
      recognizer.queuedScripts.push({results: [], error});
    },
    selectDialogue: dialogueReader.selectDialogue,

    setNetworkConnected: isConnected =>
      deviceState.update({network: isConnected ? 'connected' : 'disconnected'}),
    dropNetworkSilently: () => deviceState.update({network: 'unresponsive'}),

    setPermission: (name, status) =>
      changeSystemSetting(() => permissions.setStatus(name, status)),
    openDeepLink: services.deepLinks.openUrl,
    scanQrCode: camera.showQrCode,
    setCameraPresent: hasCamera => deviceState.update({hasCamera}),
    setRecordingSupported: canRecord => deviceState.update({canRecord}),
    setScreenReaderEnabled: isScreenReaderEnabled =>
      deviceState.update({isScreenReaderEnabled}),
    setAppInForeground,
    setFreeBytes: freeBytes => deviceState.update({freeBytes}),
    setPreferredLanguages: preferredLanguageTags =>
      changeSystemSetting(() => deviceState.update({preferredLanguageTags})),
    setFontScale: fontScale => deviceState.update({fontScale}),

    getDeviceState: deviceState.get,
    subscribeToDeviceState: deviceState.subscribe,
    listAudioFiles: services.fileSystem.listFiles,

    isMicrophoneOpen: recognizer.isOpen,
    getRecognitionLocales: () => recognizer.requestedLocales,
    getPlaybacks: () => services.player.playbacks,
    getAnnouncements: () => services.screenReader.announcements,
    getSystemSettingsOpenCount: permissions.getSettingsOpenCount,
  };
}
