import { createStore, type StoreApi } from 'zustand/vanilla';
import { SerialQueue } from '../../utils/tasks/SerialQueue';

/** Counted from the first unsaved change, so that continuous typing cannot postpone a save. */
const AUTOSAVE_DELAY_MS = 600;
export const RETRY_DELAY_MS = 5000;

type SaveState = { status: 'saved' | 'saving' } | { status: 'failed'; error: unknown };

/** Writes the latest value shortly after it changes, and retries a failed write until it succeeds. */
export class Autosaver<Value> {
  readonly state: StoreApi<SaveState> = createStore<SaveState>(() => ({ status: 'saved' }));
  private readonly queue = new SerialQueue();
  private currentValue: Value;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private storedValue: Value,
    private readonly writeChange: (change: { stored: Value; current: Value }) => Promise<void>,
  ) {
    this.currentValue = storedValue;
  }

  setValue(value: Value): void {
    if (value === this.currentValue) return;
    this.currentValue = value;
    if (this.state.getState().status === 'saved') this.state.setState({ status: 'saving' }, true);
    this.scheduleSave(AUTOSAVE_DELAY_MS);
  }

  /** Starts without a timer, because Android stops timers in the background. It never rejects. */
  saveNow(): Promise<void> {
    return this.queue.runTask(async () => {
      this.cancelScheduledSave();
      const current = this.currentValue;
      try {
        if (current !== this.storedValue) await this.writeChange({ stored: this.storedValue, current });
        this.storedValue = current;
        this.state.setState({ status: current === this.currentValue ? 'saved' : 'saving' }, true);
      } catch (error) {
        this.state.setState({ status: 'failed', error }, true);
        this.scheduleSave(RETRY_DELAY_MS);
      }
    });
  }

  cancelScheduledSave(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private scheduleSave(delayMs: number): void {
    this.timer ??= setTimeout(() => void this.saveNow(), delayMs);
  }
}
