import { utf8toString } from '@exodus/bytes/utf8.js';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { BundledAssets } from '../../api/device/systemServices';
import { LICENSES_ASSET_PATH, type LicenseNotice } from './licenses';

export function getLicensesQuery(bundledAssets: BundledAssets): UseQueryOptions<LicenseNotice[]> {
  return {
    queryKey: ['licenses'],
    queryFn: async () => JSON.parse(utf8toString(await bundledAssets.readAsset(LICENSES_ASSET_PATH))),
  };
}

/** The data is SVG markup. */
export function getAppIconQuery(bundledAssets: BundledAssets): UseQueryOptions<string> {
  return { queryKey: ['appIcon'], queryFn: async () => utf8toString(await bundledAssets.readAsset('icon.svg')) };
}
