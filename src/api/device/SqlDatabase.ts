export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** A SQLite connection with foreign keys enforced. Calls run in order, and never inside another call's transaction. */
export interface SqlDatabase {
  /** Runs one statement and returns its rows. */
  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Applies all of `statements` or none. */
  runTransaction(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}
