/**
 * The index of an owner's saved conversations: a page list, and pages of bounded size.
 * Pages and their entries are sorted newest first.
 */
import type {
  ConversationRef,
  HistoryCursor,
  HistoryTotals,
} from '../../../types/history';
import type {KeyValueStore} from '../../interfaces/device';
import {getPageKey, getPageListKey} from './keys';
import {
  putReplicatedRecord,
  readIndexForUpdate,
  readReplicatedRecord,
  splitIntoChunks,
  type WriteBatch,
} from './records';
import {
  pageListSchema,
  pageSchema,
  type PageDescriptor,
  type PageEntry,
  type PendingDeletion,
} from './schemas';

const MAX_PAGE_SIZE = 200;

type SortKey = Pick<PageEntry, 'id' | 'startedAt'>;

interface EntryRange {
  entries: PageEntry[];
  nextCursor: HistoryCursor | null;
  isIncomplete: boolean;
}

/** A total order, newest first. */
function compareEntries(first: SortKey, second: SortKey): number {
  if (first.startedAt !== second.startedAt) {
    return second.startedAt - first.startedAt;
  }
  return Number(first.id > second.id) - Number(first.id < second.id);
}

function getOldestEntry(page: PageDescriptor): SortKey {
  return {id: page.oldestId, startedAt: page.oldestStartedAt};
}

function sumAudioSizes(items: {audioSizeBytes: number}[]): number {
  return items.reduce((sum, item) => sum + item.audioSizeBytes, 0);
}

function putPage(
  batch: WriteBatch,
  pageId: string,
  entries: PageEntry[],
): PageDescriptor {
  putReplicatedRecord(batch, getPageKey(pageId), entries);
  const oldest = entries[entries.length - 1];
  return {
    pageId,
    oldestId: oldest.id,
    oldestStartedAt: oldest.startedAt,
    conversationCount: entries.length,
    audioSizeBytes: sumAudioSizes(entries),
  };
}

/** Reads the page whose range contains `conversation`. An older conversation belongs to the last page. */
async function readPageForUpdate(
  store: KeyValueStore,
  batch: WriteBatch,
  conversation: ConversationRef,
) {
  const listKey = getPageListKey(conversation.ownerId);
  const pages = await readIndexForUpdate(store, batch, listKey, pageListSchema);
  const page: PageDescriptor | undefined =
    pages.find(
      candidate => compareEntries(conversation, getOldestEntry(candidate)) <= 0,
    ) ?? pages[pages.length - 1];
  const entries = page
    ? await readIndexForUpdate(
        store,
        batch,
        getPageKey(page.pageId),
        pageSchema,
      )
    : [];
  return {
    pageId: page?.pageId,
    isListed: entries.some(({id}) => id === conversation.id),
    otherEntries: entries.filter(({id}) => id !== conversation.id),
    replacePage(replacements: PageDescriptor[]) {
      const newPages = page
        ? pages.flatMap(other => (other === page ? replacements : other))
        : replacements;
      putReplicatedRecord(batch, listKey, newPages);
    },
  };
}

/** Adds or replaces the conversation's entry, and halves a page that outgrows `MAX_PAGE_SIZE`. */
export async function putSavedEntry(
  store: KeyValueStore,
  batch: WriteBatch,
  conversation: ConversationRef,
  audioSizeBytes: number,
  createPageId: () => string,
): Promise<void> {
  const page = await readPageForUpdate(store, batch, conversation);
  const {id, startedAt} = conversation;
  const entries = [...page.otherEntries, {id, startedAt, audioSizeBytes}].sort(
    compareEntries,
  );
  const pageCount = Math.ceil(entries.length / MAX_PAGE_SIZE);
  const chunks = splitIntoChunks(
    entries,
    Math.ceil(entries.length / pageCount),
  );
  page.replacePage(
    chunks.map((chunk, index) =>
      putPage(batch, (index === 0 && page.pageId) || createPageId(), chunk),
    ),
  );
}

/** Unlists the conversation, and returns what remains to be deleted: nothing when it was not listed. */
export async function removeSavedEntry(
  store: KeyValueStore,
  batch: WriteBatch,
  conversation: ConversationRef,
): Promise<PendingDeletion[]> {
  const page = await readPageForUpdate(store, batch, conversation);
  if (!page.pageId || !page.isListed) {
    return [];
  }
  if (page.otherEntries.length === 0) {
    page.replacePage([]);
    return [{kind: 'page', id: page.pageId}];
  }
  page.replacePage([putPage(batch, page.pageId, page.otherEntries)]);
  return [{kind: 'conversation', id: conversation.id}];
}

/** Unlists every page of the owner, and returns what remains to be deleted. */
export async function removeSavedEntries(
  store: KeyValueStore,
  batch: WriteBatch,
  ownerId: string,
): Promise<PendingDeletion[]> {
  const listKey = getPageListKey(ownerId);
  const pages = await readIndexForUpdate(store, batch, listKey, pageListSchema);
  putReplicatedRecord(batch, listKey, []);
  return pages.map(({pageId}) => ({kind: 'page', id: pageId}));
}

function readPageList(store: KeyValueStore, ownerId: string) {
  return readReplicatedRecord(store, getPageListKey(ownerId), pageListSchema);
}

export function readPage(store: KeyValueStore, pageId: string) {
  return readReplicatedRecord(store, getPageKey(pageId), pageSchema);
}

export async function readTotals(
  store: KeyValueStore,
  ownerId: string,
): Promise<HistoryTotals> {
  const pages = (await readPageList(store, ownerId)).value ?? [];
  return {
    conversationCount: pages.reduce(
      (sum, page) => sum + page.conversationCount,
      0,
    ),
    audioSizeBytes: sumAudioSizes(pages),
  };
}

async function readEntriesAfter(
  store: KeyValueStore,
  {pageIds, lastEntry}: HistoryCursor,
  limit: number,
): Promise<EntryRange> {
  const [pageId, ...laterPageIds] = pageIds;
  const page = await readPage(store, pageId);
  const remaining = (page.value ?? []).filter(
    entry => !lastEntry || compareEntries(entry, lastEntry) > 0,
  );
  const entries = remaining.slice(0, limit);
  const isIncomplete = page.status !== 'valid';
  if (remaining.length > limit) {
    const nextCursor = {pageIds, lastEntry: entries[limit - 1]};
    return {entries, nextCursor, isIncomplete};
  }
  const nextCursor =
    laterPageIds.length > 0 ? {pageIds: laterPageIds, lastEntry: null} : null;
  return {entries, nextCursor, isIncomplete};
}

/** Returns up to `limit` entries after `cursor`, all from one page. */
export async function readSavedEntries(
  store: KeyValueStore,
  ownerId: string,
  cursor: HistoryCursor | null,
  limit: number,
): Promise<EntryRange> {
  if (cursor) {
    return readEntriesAfter(store, cursor, limit);
  }
  const pageList = await readPageList(store, ownerId);
  const pageIds = (pageList.value ?? []).map(page => page.pageId);
  if (pageIds.length === 0) {
    const isIncomplete = pageList.status === 'unreadable';
    return {entries: [], nextCursor: null, isIncomplete};
  }
  return readEntriesAfter(store, {pageIds, lastEntry: null}, limit);
}
