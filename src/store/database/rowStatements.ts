import type { SqlStatement, SqlValue } from '../../api/device/SqlDatabase';

/** Values by camelCase field name. The names become SQL, so they come from code and never from input. */
type FieldValues = Record<string, SqlValue | undefined>;

function getColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function listDefinedFields(values: FieldValues): [string, SqlValue][] {
  return Object.entries(values).filter((field): field is [string, SqlValue] => field[1] !== undefined);
}

/** Returns the SELECT list that reads the snake_case columns of `tableName` as `fieldNames`. */
export function buildSelectList(tableName: string, fieldNames: readonly string[]): string {
  return fieldNames.map(fieldName => `${tableName}.${getColumnName(fieldName)} AS ${fieldName}`).join(', ');
}

export function buildInsert(tableName: string, values: FieldValues): SqlStatement {
  const fields = listDefinedFields(values);
  const columnNames = fields.map(([fieldName]) => getColumnName(fieldName));
  return {
    sql: `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES (${fields.map(() => '?').join(', ')})`,
    parameters: fields.map(([, value]) => value),
  };
}

/** A field whose value is undefined stays as it is. */
export function buildUpdate(tableName: string, id: string, values: FieldValues): SqlStatement {
  const fields = listDefinedFields(values);
  const assignments = fields.map(([fieldName]) => `${getColumnName(fieldName)} = ?`);
  return {
    sql: `UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id = ?`,
    parameters: [...fields.map(([, value]) => value), id],
  };
}
