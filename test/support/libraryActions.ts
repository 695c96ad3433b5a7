import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { OfferedFile } from '../../dev/fakes/FakeFileProvider';
import type { TestServices } from './createTestServices';
import { enterText, pressButton } from './userActions';

/** An item's label is its name, followed by "Folder" or by its size. */
const ITEM_LABEL_PATTERN = /^(.+?), (Folder|[\d.]+ [KMG]B), /;

type TestElement = ReturnType<typeof screen.getByLabelText>;

function getRowIndex(element: TestElement): number {
  return element.props.index ?? getRowIndex(element.parent!);
}

// The list recycles its cells, so their order in the tree is not their order on screen.
function getListedItems() {
  return screen.queryAllByLabelText(ITEM_LABEL_PATTERN).sort((a, b) => getRowIndex(a) - getRowIndex(b));
}

/** Returns the names of the folders and the file names of the documents that Files shows, in order. */
export function getListedNames() {
  return getListedItems().map(element => ITEM_LABEL_PATTERN.exec(element.props.accessibilityLabel)![1]);
}

export function expectListedNames(expectedNames: string[]) {
  return waitFor(() => expect(getListedNames()).toEqual(expectedNames));
}

export async function findListedItem(name: string) {
  await waitFor(() => expect(getListedNames()).toContain(name));
  return getListedItems()[getListedNames().indexOf(name)];
}

export async function pressListedItem(name: string) {
  await fireEventAsync.press(await findListedItem(name));
}

export async function chooseItemAction(name: string, actionLabel: string) {
  await pressButton(`Actions for ${name}`);
  await pressButton(actionLabel);
}

export async function submitNewFolder(name: string) {
  await pressButton('New folder');
  await enterText('Name', name);
  await pressButton('Create');
}

export async function pickFiles(services: TestServices, ...files: OfferedFile[]) {
  services.documentPicker.nextPickedFiles = files;
  await pressButton('Import');
}

/** Opens `files` from another app while Foldout is running. */
export function sendFiles(services: TestServices, ...files: OfferedFile[]) {
  return act(async () => services.incomingFiles.sendFiles(files));
}
