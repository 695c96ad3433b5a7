import type { SqlDatabase } from '../../api/device/SqlDatabase';
import { getErrorMessage, isTransientError } from '../../utils/errors';
import { getFileProblem, type FileProblem } from '../../utils/visio/fileProblem';

const MAX_CRASH_COUNT = 2;

/** The file itself cannot be read or drawn. A fault that a later attempt may overcome is never this error. */
export class UndrawableError extends Error {
  override readonly name = 'UndrawableError';

  constructor(
    readonly problem: FileProblem,
    message: string,
  ) {
    super(message);
  }
}

/**
 * Runs engine code, and turns a fault of the file into an `UndrawableError`. The step is recorded while it runs, so
 * that one during which the app has died twice, as when it runs out of memory, fails without running again.
 */
export async function runEngineStep<Result>(
  database: SqlDatabase,
  documentId: string,
  stepName: string,
  step: () => Promise<Result>,
): Promise<Result> {
  const [{ startCount }] = await database.execute<{ startCount: number }>(
    `INSERT INTO unfinished_engine_steps (document_id, step_name, start_count) VALUES (?, ?, 1)
     ON CONFLICT DO UPDATE SET start_count = start_count + 1 RETURNING start_count AS startCount`,
    [documentId, stepName],
  );
  try {
    if (startCount > MAX_CRASH_COUNT) throw new Error(`the app ended ${MAX_CRASH_COUNT} times during this step`);
    return await step();
  } catch (error) {
    if (isTransientError(error)) throw error;
    throw new UndrawableError(getFileProblem(error), `stepName "${stepName}" failed: ${getErrorMessage(error)}`);
  } finally {
    await database.execute('DELETE FROM unfinished_engine_steps WHERE document_id = ? AND step_name = ?', [
      documentId,
      stepName,
    ]);
  }
}
