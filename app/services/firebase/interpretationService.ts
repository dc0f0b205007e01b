import type {Functions} from 'firebase/functions';
import type {
  TranslateResponse,
  WarmUpRequest,
} from '../../../contract/interpretation';
import type {InterpretationService} from '../interfaces/backend';
import {callFunction} from './callFunction';

export function createInterpretationService(
  functions: Functions,
): InterpretationService {
  return {
    async translate(request) {
      const response = await callFunction<TranslateResponse>(
        functions,
        'translate',
        request,
      );
      return response.translatedText;
    },
    synthesize: request => callFunction(functions, 'synthesize', request),
    async warmUp(name, scope) {
      const request: WarmUpRequest = {...scope, isWarmUp: true};
      await callFunction(functions, name, request);
    },
  };
}
