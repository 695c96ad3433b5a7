import { nanoid } from 'nanoid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { SerialQueue } from '../../utils/tasks/SerialQueue';
import type { LibraryContext } from '../files/LibraryContext';
import { importFile, type ImportRequest, type ImportResult } from './importFile';

export type ImportState =
  | { status: 'waiting' | 'copying' | 'reading' }
  /** The file is large. The import waits for `accept`, or for `cancelEntry`. */
  | { status: 'confirming'; sizeBytes: number; accept(): void }
  | ImportResult;

export interface ImportEntry {
  id: string;
  request: ImportRequest;
  state: ImportState;
}

const UNFINISHED_STATUSES: ImportState['status'][] = ['waiting', 'confirming', 'copying', 'reading'];

export function isEntryFinished({ state }: ImportEntry): boolean {
  return !UNFINISHED_STATUSES.includes(state.status);
}

/** Imports files one at a time, and keeps each file's result until the user has seen it. */
export class ImportQueue {
  readonly entries: StoreApi<ImportEntry[]> = createStore<ImportEntry[]>(() => []);
  private readonly controllersByEntryId = new Map<string, AbortController>();
  private readonly queue = new SerialQueue();

  constructor(private readonly context: LibraryContext) {}

  /** Joins the running imports, or replaces the results of finished ones. Resolves when all have ended. */
  importFiles(requests: readonly ImportRequest[]): Promise<void> {
    const newEntries = requests.map((request): ImportEntry => ({
      id: nanoid(),
      request,
      state: { status: 'waiting' },
    }));
    this.entries.setState(entries => (entries.every(isEntryFinished) ? newEntries : [...entries, ...newEntries]), true);
    for (const entry of newEntries) {
      const controller = new AbortController();
      this.controllersByEntryId.set(entry.id, controller);
      this.queue.runTask(() => this.runImport(entry, controller.signal));
    }
    return this.queue.waitUntilIdle();
  }

  cancelEntry(entryId: string): void {
    this.controllersByEntryId.get(entryId)?.abort();
  }

  /** Cancels the unfinished imports and forgets all results. Documents that were completely imported stay. */
  clearEntries(): void {
    this.controllersByEntryId.forEach(controller => controller.abort());
    this.entries.setState([], true);
  }

  private async runImport({ id, request }: ImportEntry, signal: AbortSignal): Promise<void> {
    this.setEntryState(id, { status: 'copying' });
    const result = await importFile(this.context, request, {
      signal,
      confirmLargeFile: sizeBytes => this.waitForConfirmation(id, sizeBytes, signal),
      onCopied: () => this.setEntryState(id, { status: 'reading' }),
    });
    this.setEntryState(id, result);
    this.controllersByEntryId.delete(id);
  }

  private async waitForConfirmation(entryId: string, sizeBytes: number, signal: AbortSignal): Promise<void> {
    await new Promise<void>(resolve => {
      signal.addEventListener('abort', () => resolve());
      this.setEntryState(entryId, { status: 'confirming', sizeBytes, accept: () => resolve() });
    });
    this.setEntryState(entryId, { status: 'copying' });
  }

  private setEntryState(entryId: string, state: ImportState): void {
    this.entries.setState(entries => entries.map(entry => (entry.id === entryId ? { ...entry, state } : entry)), true);
  }
}
