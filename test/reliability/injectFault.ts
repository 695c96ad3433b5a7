import { createAppStore } from '../../src/store/AppStore';
import type { TestServices } from '../support/createTestServices';
import type { TestStore } from '../support/libraryData';

export const FAULT_TYPES = ['a full disk', 'a killed process'] as const;

export interface Fault {
  type: (typeof FAULT_TYPES)[number];
  /** The first write that the fault affects, from 0. It also affects all later writes. */
  writeIndex: number;
}

const WRITE_METHOD_NAMES = ['writeFile', 'copyFile', 'moveFile', 'removePath', 'runTransaction'];

function isWrite(methodName: string, [firstParameter]: unknown[]) {
  return methodName === 'execute'
    ? /\b(INSERT|UPDATE|DELETE)\b/.test(String(firstParameter))
    : WRITE_METHOD_NAMES.includes(methodName);
}

function interceptWrites<Target extends object>(target: Target, beforeWrite: () => Promise<void>): Target {
  return new Proxy(target, {
    get(_target, name: string) {
      const member = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return (...parameters: unknown[]) => {
        const callMethod = () => member.apply(target, parameters);
        return isWrite(name, parameters) ? beforeWrite().then(callMethod) : callMethod();
      };
    },
  });
}

/**
 * Starts the app on `services` and runs `operation` until it ends or its process is killed. `services` itself stays
 * healthy, for the restart. Returns false when `operation` ended before it reached the faulty write.
 */
export async function runWithFault(
  services: TestServices,
  fault: Fault,
  operation: (store: TestStore) => Promise<unknown>,
) {
  let remainingWriteCount = Infinity;
  let killProcess: () => void;
  const killPromise = new Promise<void>(resolve => (killProcess = resolve));

  async function beforeWrite() {
    if (remainingWriteCount-- > 0) return;
    if (fault.type === 'a full disk') throw new Error('ENOSPC: no space left on device');
    killProcess();
    await new Promise(() => undefined);
  }

  const faultyServices = {
    ...services,
    fileSystem: interceptWrites(services.fileSystem, beforeWrite),
    openDatabase: async () => interceptWrites(await services.openDatabase(), beforeWrite),
  };
  const store = { ...(await createAppStore(faultyServices)), services: faultyServices };
  remainingWriteCount = fault.writeIndex;
  const isFaultReached = () => remainingWriteCount < 0;
  await Promise.race([killPromise, operation(store)]).catch((error: unknown) => {
    if (!isFaultReached()) throw error;
  });
  return isFaultReached();
}
