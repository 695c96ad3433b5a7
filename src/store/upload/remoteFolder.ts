import type { Preference } from '../preferences/PreferenceStore';

const MAX_SEGMENT_LENGTH = 255;
/** Control characters, and the characters with which Dropbox does not sync a folder to computers. */
const INVALID_CHARACTER = /[^ -~\u00a0-\uffff]|[\\<>:"|?*]/;

export const REMOTE_FOLDER_PREFERENCE: Preference<string> = { key: 'uploadFolder', defaultValue: '/Diagrams' };

export type RemoteFolderResult =
  | { path: string; problem?: undefined }
  | { path?: undefined; problem: 'empty' | 'invalidCharacter' | 'endsWithPeriod' | 'tooLong' };

/** A URL cannot encode one. */
function hasLoneSurrogate(text: string): boolean {
  return Array.from(text).some(character => /^[\ud800-\udfff]$/.test(character));
}

/** Accepts a missing leading slash, repeated and trailing slashes, and spaces around a name. */
export function parseRemoteFolder(text: string): RemoteFolderResult {
  if (text.trim() === '') return { problem: 'empty' };
  const segments = text
    .normalize('NFC')
    .split('/')
    .map(segment => segment.trim())
    .filter(segment => segment !== '');
  if (segments.some(segment => INVALID_CHARACTER.test(segment) || hasLoneSurrogate(segment)))
    return { problem: 'invalidCharacter' };
  if (segments.some(segment => segment.endsWith('.'))) return { problem: 'endsWithPeriod' };
  if (segments.some(segment => segment.length > MAX_SEGMENT_LENGTH)) return { problem: 'tooLong' };
  return { path: `/${segments.join('/')}` };
}
