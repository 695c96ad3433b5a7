import { SerialQueue } from '../../utils/tasks/SerialQueue';
import type { Diagram } from '../../utils/visio/Diagram';
import type { Document } from '../database/documentRepository';
import type { StoreContext } from '../StoreContext';
import { runEngineStep } from './runEngineStep';

/** One diagram on screen, and one whose pages render in the background. */
const MAX_OPEN_DIAGRAM_COUNT = 2;

export interface DiagramTaskScope {
  document: Document;
  /** Parses the file, unless it is still open from an earlier task. `fileBytes` saves reading it. */
  loadDiagram(fileBytes?: Uint8Array): Promise<Diagram>;
  signal: AbortSignal;
}

export type DiagramTask<Result> = (scope: DiagramTaskScope) => Promise<Result>;

interface QueuedTask {
  documentId: string;
  controller: AbortController;
  resultPromise: Promise<unknown>;
}

/** Runs all engine work one task at a time, which bounds its memory. */
export class DiagramTaskQueue {
  private readonly queue = new SerialQueue();
  private readonly queuedTasks = new Set<QueuedTask>();
  /** The most recently used is last. */
  private openDiagrams: { documentId: string; diagram: Diagram }[] = [];

  constructor(private readonly context: StoreContext) {}

  async runTask<Result>(document: Document, task: DiagramTask<Result>, callerSignal?: AbortSignal): Promise<Result> {
    const controller = new AbortController();
    const abortTask = (): void => controller.abort();
    if (callerSignal?.aborted) abortTask();
    callerSignal?.addEventListener('abort', abortTask);

    const { signal } = controller;
    const scope = {
      document,
      signal,
      loadDiagram: fileBytes => this.loadDiagram(document, signal, fileBytes),
    } satisfies DiagramTaskScope;
    const resultPromise = this.queue.runTask(() => task(scope), signal);
    const queuedTask = { documentId: document.id, controller, resultPromise };
    this.queuedTasks.add(queuedTask);
    try {
      return await resultPromise;
    } finally {
      this.queuedTasks.delete(queuedTask);
      callerSignal?.removeEventListener('abort', abortTask);
    }
  }

  /** Aborts the tasks of `documentId`, or of every document, and resolves when they have ended. */
  async abortTasks(documentId?: string): Promise<void> {
    const tasks = [...this.queuedTasks].filter(task => documentId === undefined || task.documentId === documentId);
    tasks.forEach(task => task.controller.abort());
    await Promise.allSettled(tasks.map(task => task.resultPromise));
  }

  closeDiagrams(): void {
    this.openDiagrams = [];
  }

  private async loadDiagram(document: Document, signal: AbortSignal, fileBytes?: Uint8Array): Promise<Diagram> {
    const openEntry = this.openDiagrams.find(entry => entry.documentId === document.id);
    this.openDiagrams = this.openDiagrams.filter(entry => entry !== openEntry).slice(1 - MAX_OPEN_DIAGRAM_COUNT);
    const diagram = openEntry?.diagram ?? (await this.parseFile(document, signal, fileBytes));
    this.openDiagrams.push({ documentId: document.id, diagram });
    return diagram;
  }

  private async parseFile(
    { id, kind, filePath }: Document,
    signal: AbortSignal,
    fileBytes?: Uint8Array,
  ): Promise<Diagram> {
    if (kind === 'pdf') throw new TypeError(`documentId ${id} has kind pdf, expected a diagram`);
    const { openDiagram } = await import('../../utils/visio/openDiagram');
    const environment = await this.context.loadEngineEnvironment();
    const bytes = fileBytes ?? (await this.context.services.fileSystem.readFile(filePath));
    return runEngineStep(this.context.database, id, 'open', () => openDiagram(bytes, kind, environment, signal));
  }
}
