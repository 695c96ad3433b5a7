/** `npm run licenses` writes this asset, a JSON array of `LicenseNotice`. */
export const LICENSES_ASSET_PATH = 'licenses/licenses.json';

/** A package or font that ships in the app. */
export interface LicenseNotice {
  name: string;
  /** The SPDX expression that a package declares. */
  license?: string;
  /** One paragraph to a line. */
  text: string;
}
