import {createConversationRepository} from '../../app/services/storage/conversationRepository';
import type {Conversation, Turn} from '../../app/types/conversation';
import type {HistoryCursor, HistoryItem} from '../../app/types/history';
import {createTestDevice, type TestDevice} from './testDevice';

export const OWNER_ID = 'owner-1';
export const OTHER_OWNER_ID = 'owner-2';
export const STARTED_AT = new Date(2026, 2, 9, 10, 42).getTime();
export const RECORDING_SIZE_BYTES = 100_000;
const TURN_INTERVAL_MS = 20_000;

const DIALOGUE = [
  ['Good morning. What is wrong?', 'Buenos días. ¿Qué le pasa?'],
  ['Me duele el pecho.', 'My chest hurts.'],
  ['Do you take any medication?', '¿Toma alguna medicación?'],
];

export interface ConversationOptions extends Partial<Conversation> {
  /** One entry per turn. Defaults to a dialogue of three turns. */
  turns?: Partial<Turn>[];
}

export function createConversation(
  overrides: Partial<Conversation> = {},
): Conversation {
  return {
    id: 'conversation-1',
    ownerId: OWNER_ID,
    startedAt: STARTED_AT,
    endedAt: null,
    mode: 'single',
    langA: 'en',
    langB: 'es',
    status: 'inProgress',
    hasAudio: false,
    title: null,
    roomId: null,
    ownerSpeaker: 'A',
    ...overrides,
  };
}

export function createTurn(
  conversation: Conversation,
  seq: number,
  overrides: Partial<Turn> = {},
): Turn {
  const [sourceText, translatedText] = DIALOGUE[(seq - 1) % DIALOGUE.length];
  return {
    id: `${conversation.id}-turn-${seq}`,
    conversationId: conversation.id,
    seq,
    roomSeq: null,
    speaker: seq % 2 === 1 ? 'A' : 'B',
    sourceText,
    translatedText,
    revisions: [],
    audioPath: null,
    audioStartMs: 0,
    audioEndMs: 0,
    createdAt: conversation.startedAt + seq * TURN_INTERVAL_MS,
    ...overrides,
  };
}

/** Pass the `device` of an earlier result to simulate a relaunch. */
export function createTestRepository(device: TestDevice = createTestDevice()) {
  const repository = createConversationRepository(device);

  async function recordAudio(conversation: Conversation, turn: Turn) {
    const audioPath = await repository.createRecordingPath(
      conversation,
      turn.speaker,
    );
    device.fileSystem.addFile(audioPath, RECORDING_SIZE_BYTES);
    return {...turn, audioPath, audioEndMs: turn.audioEndMs || 3000};
  }

  /** With `hasAudio`, each turn has its own recording. */
  async function storeUnfinished(options: ConversationOptions = {}) {
    const {turns: overrides = [{}, {}, {}], hasAudio, ...fields} = options;
    const conversation = createConversation(fields);
    const turns: Turn[] = [];
    for (const [index, override] of overrides.entries()) {
      const turn = createTurn(conversation, index + 1, override);
      turns.push(hasAudio ? await recordAudio(conversation, turn) : turn);
    }
    await repository.writeTurns(conversation, {turns, removedSeqs: []});
    return {conversation, turns};
  }

  async function storeSaved(options: ConversationOptions = {}) {
    const stored = await storeUnfinished(options);
    await repository.saveConversation(stored.conversation, {
      endedAt: options.endedAt ?? stored.conversation.startedAt + 6 * 60_000,
      keepsAudio: options.hasAudio ?? false,
    });
    return stored;
  }

  /** Reads every batch. */
  async function listItems(query = '', ownerId = OWNER_ID) {
    const items: HistoryItem[] = [];
    let cursor: HistoryCursor | null = null;
    do {
      const batch = await repository.listSavedConversations(
        ownerId,
        {text: query, languageCodes: []},
        cursor,
      );
      items.push(...batch.items);
      cursor = batch.nextCursor;
    } while (cursor);
    return items;
  }

  return {
    device,
    repository,
    storeUnfinished,
    storeSaved,
    listItems,
    listIds: async (query?: string, ownerId?: string) =>
      (await listItems(query, ownerId)).map(item => item.id),
    cleanUp: () => repository.cleanUp(() => false),
    /** Returns the keys whose name or value contains `text`. */
    findKeys: (text: string) =>
      [...device.keyValueStore.entries]
        .filter(([key, value]) => key.includes(text) || value.includes(text))
        .map(([key]) => key),
    /** Truncates the value of every key that starts with `keyPrefix`. */
    corruptRecords(keyPrefix: string) {
      const {entries} = device.keyValueStore;
      [...entries.keys()]
        .filter(key => key.startsWith(keyPrefix))
        .forEach(key => entries.set(key, '{"truncated'));
    },
  };
}

export type TestRepository = ReturnType<typeof createTestRepository>;
