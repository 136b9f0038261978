import {
  deleteFolder,
  type Folder,
  folderNameProblem,
  live,
  nestFolder,
  newFolder,
  revised,
  tidyName,
} from '@reader/core';
import { currentCatalogue, saveRecords } from '@/data';
import { newId } from '@/platform/ids';
import { askText, confirmLoss } from '@/ui';
import * as strings from '@/ui/strings';

const words = strings.library.folders;

const folders = () => currentCatalogue().folder;

function askName(
  title: string,
  action: string,
  folder: Partial<Folder> & Pick<Folder, 'parentId'>,
  text?: string,
): Promise<string | null> {
  function check(name: string): string | null {
    const problem = folderNameProblem(folders(), name, folder);
    return problem && words.problems[problem];
  }
  return askText({ title, text, action, input: { label: words.name, initial: folder.name, check } });
}

/** Gives the new folder's id, or null when the reader cancels. */
export async function createFolder(parentId: string | null): Promise<string | null> {
  const name = await askName(words.create, words.createAction, { parentId });
  if (name === null) return null;
  const record = newFolder(folders(), newId(), name, parentId);
  saveRecords([{ type: 'folder', record }]);
  return record.id;
}

export async function renameFolder(folder: Folder): Promise<void> {
  const name = await askName(words.rename, strings.common.save, folder);
  const current = live(folders()[folder.id]);
  if (name !== null && current) saveRecords([{ type: 'folder', record: revised(current, { name: tidyName(name) }) }]);
}

export async function moveFolder(folder: Folder, parentId: string | null): Promise<void> {
  const isTaken = folderNameProblem(folders(), folder.name, { ...folder, parentId }) === 'taken';
  const name = isTaken
    ? await askName(words.rename, words.move, { ...folder, parentId }, words.nameTaken)
    : folder.name;
  const current = live(folders()[folder.id]);
  const moved = current && name !== null && nestFolder(folders(), current, parentId);
  if (moved) saveRecords([{ type: 'folder', record: isTaken ? revised(moved, { name: tidyName(name) }) : moved }]);
}

export async function removeFolder({ id, name }: Folder): Promise<void> {
  const question = { title: words.deleteTitle(name), text: words.deleteText, action: strings.common.delete };
  if (await confirmLoss(question)) saveRecords(deleteFolder(currentCatalogue(), id));
}
