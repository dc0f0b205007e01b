import {z} from 'zod/v3';
import type {Conversation, Turn} from '../../../types/conversation';
import {FOLDING_VERSION} from '../../../utils/textSearch';
import {languageTagSchema} from '../languageTagSchema';

const MAX_DATE_MS = 8.64e15;
const MAX_SEQ = 1_000_000;

const timeSchema = z.number().min(0).max(MAX_DATE_MS);
const speakerSchema = z.enum(['A', 'B']);

export const conversationSchema: z.ZodType<Conversation> = z.object({
  id: z.string(),
  ownerId: z.string(),
  startedAt: timeSchema,
  endedAt: timeSchema.nullable(),
  mode: z.enum(['single', 'room']),
  langA: languageTagSchema,
  langB: languageTagSchema,
  status: z.enum(['inProgress', 'saved']),
  hasAudio: z.boolean(),
  title: z.string().nullable(),
  roomId: z.string().nullable(),
  ownerSpeaker: speakerSchema,
});

export const conversationRecordSchema = z.object({
  conversation: conversationSchema,
  /** The highest `seq` that has a turn key. */
  lastSeq: z.number().int().min(0).max(MAX_SEQ),
  /** `turnCount` and `preview` are set when the conversation is saved. */
  turnCount: z.number(),
  preview: z
    .object({text: z.string(), languageTag: languageTagSchema})
    .nullable(),
});
export type ConversationRecord = z.infer<typeof conversationRecordSchema>;

export const turnSchema: z.ZodType<Turn> = z.object({
  id: z.string(),
  conversationId: z.string(),
  seq: z.number(),
  roomSeq: z.number().nullable(),
  speaker: speakerSchema,
  sourceText: z.string(),
  translatedText: z.string().nullable(),
  revisions: z.array(
    z.object({
      kind: z.enum(['edited', 'corrected']),
      sourceText: z.string(),
      translatedText: z.string().nullable(),
    }),
  ),
  audioPath: z.string().nullable(),
  audioStartMs: z.number(),
  audioEndMs: z.number(),
  createdAt: timeSchema,
});

/** Null marks a merged turn, so that a correction is one `setMany`. */
export const turnRecordSchema = turnSchema.nullable();

/** `foldedTexts[index]` holds every text of the turn `seqs[index]`. */
export const searchTextSchema = z.object({
  foldingVersion: z.literal(FOLDING_VERSION),
  seqs: z.array(z.number()),
  foldedTexts: z.array(z.string()),
});
export type SearchText = z.infer<typeof searchTextSchema>;

export const unfinishedSchema = z.array(conversationSchema);

export const pageSchema = z.array(
  z.object({id: z.string(), startedAt: timeSchema, audioSizeBytes: z.number()}),
);
export type PageEntry = z.infer<typeof pageSchema>[number];

export const pageListSchema = z.array(
  z.object({
    pageId: z.string(),
    oldestId: z.string(),
    oldestStartedAt: timeSchema,
    conversationCount: z.number(),
    audioSizeBytes: z.number(),
  }),
);
export type PageDescriptor = z.infer<typeof pageListSchema>[number];

/** Deleting a page deletes every conversation on it. */
export const pendingDeletionsSchema = z.array(
  z.object({kind: z.enum(['conversation', 'page']), id: z.string()}),
);
export type PendingDeletion = z.infer<typeof pendingDeletionsSchema>[number];
