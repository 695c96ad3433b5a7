import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SqlDatabase } from '../../api/device/SqlDatabase';

/** A remembered choice. `key` and the JSON form of `Value` are stored, so changing either needs a migration. */
export interface Preference<Value> {
  key: string;
  defaultValue: Value;
}

type ValuesByKey = Record<string, unknown>;

/** Holds all preferences in memory and writes each change to the database. */
export class PreferenceStore {
  readonly state: StoreApi<ValuesByKey>;

  constructor(
    private readonly database: SqlDatabase,
    storedValues: ValuesByKey,
  ) {
    this.state = createStore(() => storedValues);
  }

  getValue<Value>({ key, defaultValue }: Preference<Value>): Value {
    return (this.state.getState()[key] as Value | undefined) ?? defaultValue;
  }

  /** The value applies at once, and lasts for this run even if the write fails. */
  async setValue<Value>({ key }: Preference<Value>, value: Value): Promise<void> {
    this.state.setState({ [key]: value });
    await this.database.execute('INSERT OR REPLACE INTO preferences (key, json) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}

export async function loadPreferenceStore(database: SqlDatabase): Promise<PreferenceStore> {
  const rows = await database.execute<{ key: string; json: string }>('SELECT key, json FROM preferences');
  return new PreferenceStore(database, Object.fromEntries(rows.map(({ key, json }) => [key, JSON.parse(json)])));
}
