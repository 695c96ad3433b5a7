import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';

export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
export const IMPORTED_EXTENSIONS = ['vsd', 'vdx', 'vsdx', 'vsdm', 'vstx'];

export function resolveProjectPath(...segments: string[]) {
  return path.resolve(__dirname, '../..', ...segments);
}

export function readProjectFile(filePath: string) {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

export function readXmlFile(filePath: string) {
  return new DOMParser().parseFromString(readProjectFile(filePath), 'text/xml');
}

export function findElements(parent, tagName: string) {
  return Array.from(parent.getElementsByTagName(tagName));
}

export function findAttributeValues(parent, tagName: string, attributeName: string) {
  return findElements(parent, tagName)
    .filter(element => element.hasAttribute(attributeName))
    .map(element => element.getAttribute(attributeName));
}
