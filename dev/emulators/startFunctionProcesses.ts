import {CALLABLE_NAMES, getCallableUrl} from './emulatorConfig';

/** How many calls overlap in a conversation, for the callables where that is more than one. */
const PROCESS_COUNTS: Partial<Record<string, number>> = {
  translate: 3,
  synthesize: 2,
  sendRoomMessage: 2,
  updateHeartbeat: 2,
  closeRoom: 2,
};

async function callSignedOut(name: string, logPath: string): Promise<void> {
  const {status} = await fetch(getCallableUrl(name), {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({data: null}),
  });
  if (status !== 401) {
    throw new Error(
      `callable ${name} returned status ${status}, expected 401: see ${logPath}`,
    );
  }
}

/**
 * The emulator starts a process for each call that finds no idle one, which can outlast the app's
 * timeout. It keeps idle processes, so concurrent calls at start-up fill a pool.
 */
export async function startFunctionProcesses(logPath: string): Promise<void> {
  for (const name of CALLABLE_NAMES) {
    const length = PROCESS_COUNTS[name] ?? 1;
    await Promise.all(Array.from({length}, () => callSignedOut(name, logPath)));
  }
}
