import type { CloudProviderId } from '../../api/cloud/CloudProvider';
import type { SqlDatabase, SqlStatement } from '../../api/device/SqlDatabase';
import { buildInsert, buildSelectList, buildUpdate } from './rowStatements';

/** Each provider has at most one. */
export interface CloudAccount {
  id: string;
  provider: CloudProviderId;
  displayName: string;
  /** The key of the account's secret in the secure store. */
  tokenRef: string;
  linkedAt: string;
  status: 'connected' | 'reconnectNeeded';
}

const ACCOUNT_SELECT_LIST = buildSelectList('cloud_accounts', [
  'id',
  'provider',
  'displayName',
  'tokenRef',
  'linkedAt',
  'status',
] satisfies (keyof CloudAccount)[]);

export function listAccounts(database: SqlDatabase): Promise<CloudAccount[]> {
  return database.execute<CloudAccount>(`SELECT ${ACCOUNT_SELECT_LIST} FROM cloud_accounts ORDER BY provider`);
}

export function buildAccountInsert(account: CloudAccount): SqlStatement {
  return buildInsert('cloud_accounts', { ...account });
}

export function buildAccountUpdate(accountId: string, changes: Partial<CloudAccount>): SqlStatement {
  return buildUpdate('cloud_accounts', accountId, changes);
}

export function buildAccountDelete(accountId: string): SqlStatement {
  return { sql: 'DELETE FROM cloud_accounts WHERE id = ?', parameters: [accountId] };
}
