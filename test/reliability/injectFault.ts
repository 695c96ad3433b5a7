import { createAppStore } from '../../src/store/AppStore';
import { createTestStore } from '../support/createTestStore';
import type { TestServices } from '../support/createTestServices';
import type { TestStore } from '../support/libraryData';

export const FAULT_TYPES = ['a full disk', 'a killed process'] as const;

type FaultType = (typeof FAULT_TYPES)[number];

interface FaultScenario {
  /** Returns a device in its state before the process. */
  createServices(): Promise<TestServices>;
  runProcess(faultyServices: TestServices): Promise<unknown>;
  /** `services` is the same device, healthy again. `isInterrupted` is false in the last run, which has no fault. */
  checkDevice(services: TestServices, isInterrupted: boolean): Promise<void>;
}

const WRITE_METHOD_NAMES = ['writeFile', 'copyFile', 'moveFile', 'removePath', 'runTransaction'];

// A scenario starts the app twice for each of its writes.
jest.setTimeout(180_000);

/** Runs `scenario` once for each file or database write of its process, with a fault from that write on. */
export async function injectFaultAtEachWrite(faultType: FaultType, scenario: FaultScenario) {
  let isInterrupted = true;
  for (let writeIndex = 0; isInterrupted; writeIndex++) {
    const services = await scenario.createServices();
    isInterrupted = await runWithFault(services, { faultType, writeIndex }, scenario.runProcess);
    if (writeIndex === 0) expect(isInterrupted).toBe(true);
    await scenario.checkDevice(services, isInterrupted);
  }
}

/** Returns a process that starts the app, runs `operation`, and quits. */
export function createAppProcess(operation: (store: TestStore) => Promise<unknown>) {
  return async (services: TestServices) => {
    const store = await createAppStore(services);
    await operation({ ...store, services }).finally(store.dispose);
  };
}

/** Starts the app, and waits for the work that it resumes. */
export async function restartApp(services: TestServices) {
  const store = await createTestStore(services);
  await store.pages.resumePendingDocuments();
  await store.pages.waitUntilIdle();
  await store.uploads.waitUntilIdle();
  return store;
}

/** Returns false when the process ended before the write with `writeIndex`. */
async function runWithFault(
  services: TestServices,
  { faultType, writeIndex }: { faultType: FaultType; writeIndex: number },
  runProcess: FaultScenario['runProcess'],
) {
  let startedWriteCount = 0;
  let killProcess: () => void;
  const killPromise = new Promise<void>(resolve => (killProcess = resolve));

  async function beforeWrite(methodName: string, parameters: unknown[]) {
    const currentIndex = startedWriteCount++;
    if (currentIndex < writeIndex) return;
    if (currentIndex === writeIndex) await writeFirstHalf(services, methodName, parameters);
    if (faultType === 'a full disk') throw new Error('ENOSPC: no space left on device');
    killProcess();
    await new Promise(() => undefined);
  }

  const faultyServices = {
    ...services,
    fileSystem: interceptWrites(services.fileSystem, beforeWrite),
    openDatabase: async () => interceptWrites(await services.openDatabase(), beforeWrite),
  };
  await Promise.race([killPromise, runProcess(faultyServices)]).catch((error: unknown) => {
    if (startedWriteCount <= writeIndex) throw error;
  });
  return startedWriteCount > writeIndex;
}

/** Renames and transactions are atomic, but an interrupted write or copy leaves a part of its file. */
async function writeFirstHalf({ fileSystem }: TestServices, methodName: string, [first, second]: unknown[]) {
  if (methodName !== 'writeFile' && methodName !== 'copyFile') return;
  const [path, contents] = methodName === 'writeFile' ? [first, second] : [second, await fileSystem.readFile(first)];
  await fileSystem.writeFile(path, contents.slice(0, contents.length / 2));
}

function isWrite(methodName: string, [firstParameter]: unknown[]) {
  return methodName === 'execute'
    ? /\b(INSERT|UPDATE|DELETE|CREATE|ALTER|DROP)\b|^PRAGMA .*=/.test(String(firstParameter))
    : WRITE_METHOD_NAMES.includes(methodName);
}

function interceptWrites<Target extends object>(
  target: Target,
  beforeWrite: (methodName: string, parameters: unknown[]) => Promise<void>,
): Target {
  return new Proxy(target, {
    get(_target, name: string) {
      const member = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return (...parameters: unknown[]) => {
        const callMethod = () => member.apply(target, parameters);
        return isWrite(name, parameters) ? beforeWrite(name, parameters).then(callMethod) : callMethod();
      };
    },
  });
}
