import type {TestDevice} from '../../support/testDevice';

/**
 * `failure`: one operation rejects, and the app goes on.
 * `crashBefore` and `crashAfter`: the process ends just before or just after the operation applies.
 */
export const FAULT_KINDS = ['failure', 'crashBefore', 'crashAfter'] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

const STORE_METHODS = [
  'getItem',
  'getMany',
  'setItem',
  'setMany',
  'removeItem',
  'removeMany',
] as const;
const FILE_METHODS = [
  'createDirectory',
  'listDirectory',
  'removePath',
] as const;

/** Returns a view of `device` in which the storage or file operation at `faultIndex` faults. */
export function injectFault(
  device: TestDevice,
  kind: FaultKind,
  faultIndex: number,
) {
  let operationCount = 0;

  async function runOperation(operation: () => Promise<unknown>) {
    const index = operationCount++;
    if (index < faultIndex || (kind === 'failure' && index > faultIndex)) {
      return operation();
    }
    if (kind === 'crashAfter' && index === faultIndex) {
      await operation();
    }
    throw new Error(`injected ${kind} at operation ${faultIndex}`);
  }

  function wrapMethods<Name extends string, Target>(
    target: Target & Record<Name, (...args: never[]) => Promise<unknown>>,
    names: readonly Name[],
  ): Target {
    const methods = names.map(name => [
      name,
      (...args: never[]) => runOperation(() => target[name](...args)),
    ]);
    return {...target, ...Object.fromEntries(methods)};
  }

  const faultyDevice: TestDevice = {
    ...device,
    keyValueStore: wrapMethods(device.keyValueStore, STORE_METHODS),
    fileSystem: wrapMethods(device.fileSystem, FILE_METHODS),
  };
  return {faultyDevice, hasFaulted: () => operationCount > faultIndex};
}
