import type { Database } from 'sql.js';
import type { SqlDatabase, SqlStatement, SqlValue } from '../../src/api/device/SqlDatabase';

/** A connection to real SQLite, compiled to WebAssembly. `database` outlives it, as a file outlives a connection. */
export class SqlJsDatabase implements SqlDatabase {
  private isClosed: boolean = false;

  constructor(
    private readonly database: Database,
    private readonly afterWrite?: () => Promise<void>,
  ) {
    database.run('PRAGMA foreign_keys = ON');
  }

  async execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    const rows = this.runStatement({ sql, parameters });
    if (/\b(INSERT|UPDATE|DELETE)\b/.test(sql)) await this.afterWrite?.();
    return rows as Row[];
  }

  async runTransaction(statements: SqlStatement[]): Promise<void> {
    this.runStatement({ sql: 'BEGIN' });
    try {
      statements.forEach(statement => this.runStatement(statement));
      this.runStatement({ sql: 'COMMIT' });
    } catch (error) {
      this.runStatement({ sql: 'ROLLBACK' });
      throw error;
    }
    await this.afterWrite?.();
  }

  async close(): Promise<void> {
    this.isClosed = true;
  }

  private runStatement({ sql, parameters }: SqlStatement): unknown[] {
    if (this.isClosed) throw new Error(`database is closed, cannot run: ${sql}`);
    const statement = this.database.prepare(sql, parameters);
    try {
      const rows: unknown[] = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }
}
