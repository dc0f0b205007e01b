import {warn} from 'firebase-functions/logger';
import {z} from 'zod/v3';
import type {
  SynthesizeResponse,
  TranslateResponse,
} from '../../../contract/interpretation';
import {MAX_PROVIDER_CALLS_PER_MINUTE} from '../../../contract/limits';
import {ProviderError, type Providers} from '../providers/types';
import type {Authorizer} from './authorizer';
import {
  languageTagSchema,
  parseRequest,
  requireListedLanguage,
  roomIdSchema,
  textSchema,
} from './parseRequest';
import {createRateLimit} from './rateLimit';
import {createRefusal} from './refusal';
import type {Handler} from './types';

// The Firebase client encodes an undefined property as null.
const scopeSchema = z.object({
  roomId: roomIdSchema.nullish(),
  isWarmUp: z.boolean().nullish(),
});

const translateSchema = z.object({
  text: textSchema,
  sourceLanguage: languageTagSchema,
  targetLanguage: languageTagSchema,
});

const synthesizeSchema = z.object({
  text: textSchema,
  language: languageTagSchema,
});

/** Drops the message of any error but a `ProviderError`, because it could quote the text. */
function throwProviderRefusal(error: Error): never {
  const message =
    error instanceof ProviderError
      ? error.message
      : `provider failed with ${error.name}`;
  warn(message);
  throw createRefusal('providerFailed', message);
}

/** Both handlers answer a `WarmUpRequest` with null. */
export function createInterpretationHandlers(
  {translation, speech}: Providers,
  authorizer: Authorizer,
) {
  const rateLimit = createRateLimit(
    MAX_PROVIDER_CALLS_PER_MINUTE,
    'provider calls',
  );

  const translate: Handler<TranslateResponse | null> = async (caller, data) => {
    const {roomId, isWarmUp} = parseRequest(scopeSchema, data);
    const institution = await authorizer.requireProviderAccess(caller, roomId);
    if (isWarmUp) {
      await translation.warmUp().catch(throwProviderRefusal);
      return null;
    }
    const request = parseRequest(translateSchema, data);
    const [source, target] = (
      ['sourceLanguage', 'targetLanguage'] as const
    ).map(name => requireListedLanguage(institution, name, request[name]));
    if (source.code === target.code) {
      throw createRefusal(
        'invalidArgument',
        `targetLanguage "${target.tag}" equals sourceLanguage`,
      );
    }
    await rateLimit.consume(caller.uid);
    const translatedText = await translation
      .translate(request.text, source, target)
      .catch(throwProviderRefusal);
    return {translatedText};
  };

  const synthesize: Handler<SynthesizeResponse | null> = async (
    caller,
    data,
  ) => {
    const {roomId, isWarmUp} = parseRequest(scopeSchema, data);
    const institution = await authorizer.requireProviderAccess(caller, roomId);
    if (isWarmUp) {
      await speech.warmUp().catch(throwProviderRefusal);
      return null;
    }
    const {text, language} = parseRequest(synthesizeSchema, data);
    const {tag, voiceCode} = requireListedLanguage(
      institution,
      'language',
      language,
    );
    if (
      !voiceCode ||
      !(await speech.hasVoice(voiceCode).catch(throwProviderRefusal))
    ) {
      throw createRefusal('voiceUnavailable', `language "${tag}" has no voice`);
    }
    await rateLimit.consume(caller.uid);
    const {content, fileExtension} = await speech
      .synthesize(text, voiceCode)
      .catch(throwProviderRefusal);
    return {audioBase64: content.toString('base64'), fileExtension};
  };

  return {translate, synthesize};
}
