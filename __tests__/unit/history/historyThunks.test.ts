import {createAppStore} from '../../../app/redux/store';
import {listClosed} from '../../../app/redux/slices/historySlice';
import {
  loadHistory,
  loadMoreHistory,
  reloadChangedHistory,
} from '../../../app/redux/thunks/historyThunks';
import {recoverConversations} from '../../../app/redux/thunks/recoveryThunks';
import {
  sendTypedText,
  startSession,
  suspendSession,
} from '../../../app/redux/thunks/sessionThunks';
import {GUEST_OWNER_ID} from '../../../app/types/conversation';
import {EMPTY_QUERY} from '../../../app/types/history';
import {createTestServices} from '../../support/createTestServices';
import {
  createTestRepository,
  STARTED_AT,
} from '../../support/testConversations';

async function createHistoryStore(conversationCount: number) {
  const {device, storeSaved} = createTestRepository();
  const saveConversation = (index: number) =>
    storeSaved({
      id: `saved-${index}`,
      ownerId: GUEST_OWNER_ID,
      startedAt: STARTED_AT + index,
      turns: [{sourceText: `Number ${index}.`}],
    });
  for (let index = 0; index < conversationCount; index++) {
    await saveConversation(index);
  }
  const services = createTestServices({storage: device});
  const {dispatch, getState} = createAppStore(services);
  const listIds = () => getState().history.list.items.map(item => item.id);
  return {services, dispatch, getState, listIds, saveConversation};
}

test('loading more lists every conversation once, also when it is requested twice at a time', async () => {
  const {dispatch, getState, listIds} = await createHistoryStore(60);
  await dispatch(loadHistory(EMPTY_QUERY));

  while (getState().history.list.nextCursor) {
    await Promise.all([
      dispatch(loadMoreHistory()),
      dispatch(loadMoreHistory()),
    ]);
  }

  expect(listIds()).toEqual(
    Array.from({length: 60}, (_, index) => `saved-${59 - index}`),
  );
});

test('a failure to load more keeps the rows, and a retry continues after them', async () => {
  const {services, dispatch, listIds} = await createHistoryStore(30);
  await dispatch(loadHistory(EMPTY_QUERY));
  jest
    .spyOn(services.keyValueStore, 'getMany')
    .mockRejectedValueOnce(new Error());
  await dispatch(loadMoreHistory());
  expect(listIds()).toHaveLength(25);

  await dispatch(loadMoreHistory());

  expect(listIds()).toHaveLength(30);
});

test('a later search supersedes a slower, earlier one', async () => {
  const {dispatch, listIds} = await createHistoryStore(120);

  await Promise.all([
    dispatch(loadHistory({...EMPTY_QUERY, text: 'number 0.'})),
    dispatch(loadHistory({...EMPTY_QUERY, text: 'number 119.'})),
  ]);

  expect(listIds()).toEqual(['saved-119']);
});

test('rows that arrive after History has closed are dropped', async () => {
  const {dispatch, listIds} = await createHistoryStore(1);

  const request = dispatch(loadHistory(EMPTY_QUERY));
  dispatch(listClosed());
  await request;

  expect(listIds()).toEqual([]);
});

test('a conversation that was saved while History was covered appears on return', async () => {
  const {dispatch, listIds, saveConversation} = await createHistoryStore(1);
  await dispatch(loadHistory(EMPTY_QUERY));
  await dispatch(reloadChangedHistory());
  await saveConversation(1);

  await dispatch(reloadChangedHistory());

  expect(listIds()).toEqual(['saved-1', 'saved-0']);
});

test('a conversation is recovered only once its session has stopped', async () => {
  const {dispatch} = await createHistoryStore(0);
  dispatch(
    startSession({
      langA: 'en',
      langB: 'es',
      audioSaveAllowed: false,
      room: null,
    }),
  );
  dispatch(sendTypedText('A', 'Hello'));
  await new Promise(resolve => setImmediate(resolve));

  const whileRunning = await dispatch(recoverConversations(GUEST_OWNER_ID));
  await dispatch(suspendSession());
  const afterStopping = await dispatch(recoverConversations(GUEST_OWNER_ID));

  expect([whileRunning.length, afterStopping.length]).toEqual([0, 1]);
});
