import {
  createTestRepository,
  STARTED_AT,
} from '../../support/testConversations';

test.each([
  ['medicacion', '¿Toma alguna medicación?'],
  ['MEDICACIÓN', '¿Toma alguna medicación?'],
  ['두통'.normalize('NFD'), '두통이 있어요'],
  ['دواء', 'هَلْ تَتَنَاوَلُ دَوَاءً؟'],
  ['(', 'Take two (2) tablets'],
])('the query %j finds the turn %j', async (query, sourceText) => {
  const {storeSaved, listItems} = createTestRepository();
  await storeSaved({id: 'other', turns: [{}]});
  const {turns} = await storeSaved({turns: [{}, {sourceText}]});

  expect(await listItems(query)).toMatchObject([
    {match: {turnId: turns[1].id, text: sourceText}},
  ]);
});

test('a match in a translation carries the language of the translation', async () => {
  const {storeSaved, listItems} = createTestRepository();
  await storeSaved();

  const [{match}] = await listItems('chest');

  expect(match).toMatchObject({text: 'My chest hurts.', languageTag: 'en'});
});

test('a title matches without a turn', async () => {
  const {repository, storeSaved, listItems} = createTestRepository();
  const {conversation} = await storeSaved();
  await repository.renameConversation(conversation, 'Cardiología');

  expect(await listItems('cardiologia')).toMatchObject([
    {id: conversation.id, match: null},
  ]);
});

test('the original text of an edited turn matches', async () => {
  const {storeSaved, listItems} = createTestRepository();
  const revision = {sourceText: 'Fifty', translatedText: 'Cincuenta'};
  await storeSaved({
    turns: [
      {sourceText: 'Fifteen', revisions: [{...revision, kind: 'edited'}]},
    ],
  });

  expect(await listItems('fifty')).toMatchObject([{match: {text: 'Fifty'}}]);
});

test('a match does not span a source text and its translation', async () => {
  const {storeSaved, listIds} = createTestRepository();
  await storeSaved({turns: [{sourceText: 'Yes', translatedText: 'Sí'}]});

  expect(await listIds('yes si')).toEqual([]);
});

test('a search text of another folding version is ignored', async () => {
  const {device, storeSaved, listIds} = createTestRepository();
  const {conversation} = await storeSaved();
  await device.keyValueStore.setItem(
    `v1/searchText/${conversation.id}`,
    JSON.stringify({foldingVersion: 0, seqs: [], foldedTexts: []}),
  );

  expect(await listIds('pecho')).toEqual([conversation.id]);
});

test('the oldest of many conversations is found', async () => {
  const {storeSaved, listIds} = createTestRepository();
  await storeSaved({id: 'oldest', turns: [{sourceText: 'Penicillin'}]});
  for (let index = 1; index <= 250; index++) {
    await storeSaved({id: `newer-${index}`, startedAt: STARTED_AT + index});
  }

  expect(await listIds('penicillin')).toEqual(['oldest']);
});
