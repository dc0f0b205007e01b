import type {Page} from '@playwright/test';
import type {DevControls} from '../../../dev/fakes/devControls';

/** A listener cannot cross from Node to the page. */
type MethodName = Exclude<keyof DevControls, 'subscribeToDeviceState'>;

export type RemoteControls = {
  [Name in MethodName]: (
    ...parameters: Parameters<DevControls[Name]>
  ) => Promise<Awaited<ReturnType<DevControls[Name]>>>;
};

/** Forwards each call to the page's `window.devControls`. */
export function createRemoteControls(page: Page): RemoteControls {
  return new Proxy({} as RemoteControls, {
    get:
      (_target, name: MethodName) =>
      (...parameters: unknown[]) =>
        page.evaluate(
          call =>
            Reflect.apply(window.devControls[call.name], null, call.parameters),
          {name, parameters},
        ),
  });
}
