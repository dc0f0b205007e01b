import {setImmediate} from 'node:timers/promises';
import {TranscriptPlayer} from '../../../app/interpretation/playback/TranscriptPlayer';
import {listAudioClips} from '../../../app/utils/audioClips';
import {createTestPlayer} from '../../support/testAudio';
import {createConversation, createTurn} from '../../support/testConversations';

/** Four turns, of which the second was typed and the third has lost its recording. */
function createPlayer() {
  const turns = ['first.wav', null, 'missing.wav', 'last.wav'].map(
    (audioPath, index) =>
      createTurn(createConversation(), index + 1, {
        audioPath,
        audioStartMs: 1000,
        audioEndMs: 3000,
      }),
  );
  const device = createTestPlayer();
  const clips = listAudioClips({turns, missingAudioPaths: ['missing.wav']});
  return {
    device,
    clips,
    player: new TranscriptPlayer(device, clips),
    listPlayedPaths: () => device.requests.map(request => request.path),
  };
}

test('playing all skips the turns without audio, then becomes idle', async () => {
  const {device, player, listPlayedPaths} = createPlayer();
  player.toggleAll();

  for (let count = 0; count < 2; count++) {
    device.finishPlayback();
    await setImmediate();
  }

  expect(listPlayedPaths()).toEqual(['first.wav', 'last.wav']);
  expect(player.getState()).toMatchObject({clip: null, isPlaying: false});
});

test('playing all continues after an unplayable recording', async () => {
  const {device, player, listPlayedPaths} = createPlayer();
  player.toggleAll();

  device.failPlayback();
  await setImmediate();

  expect(listPlayedPaths()).toEqual(['first.wav', 'last.wav']);
});

test('playing one turn stops after it', async () => {
  const {device, player, clips, listPlayedPaths} = createPlayer();
  player.toggleClip(clips[0]);

  device.finishPlayback();
  await setImmediate();

  expect(listPlayedPaths()).toEqual(['first.wav']);
});

test('a paused turn resumes at its position', () => {
  const {device, player, clips} = createPlayer();
  player.toggleClip(clips[0]);
  device.requests[0].onProgress?.(1800);

  player.toggleClip(clips[0]);
  player.toggleClip(clips[0]);

  expect(device.requests[1]).toMatchObject({startMs: 1800, endMs: 3000});
});

test('the late events of a replaced playback change nothing', async () => {
  const {device, player, clips} = createPlayer();
  player.toggleClip(clips[0]);

  player.toggleClip(clips[1]);
  device.requests[0].onProgress?.(2500);
  await setImmediate();

  expect(player.getState()).toMatchObject({
    clip: clips[1],
    positionMs: 1000,
    isPlaying: true,
  });
});

test("pausing while idle does not stop another screen's playback", () => {
  const {device, player} = createPlayer();
  device.play({path: 'speech/sentence.mp3'});

  player.pause();

  expect(device.isPlaying()).toBe(true);
});
