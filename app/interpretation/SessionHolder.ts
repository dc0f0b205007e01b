import type {PrefetcherFactory} from './createSessionParts';
import {Session} from './Session';
import type {SessionContext} from './sessionContext';
import {TranslationPrefetcher} from './turns/TranslationPrefetcher';

/** Holds the running session of one store, which as timers and promises cannot live in its state. */
export class SessionHolder {
  session: Session | null = null;

  constructor(
    private readonly createPrefetcher: PrefetcherFactory = options =>
      new TranslationPrefetcher(options),
  ) {}

  startSession(context: SessionContext): void {
    this.session = new Session(context, this.createPrefetcher);
    this.session.start();
  }
}
