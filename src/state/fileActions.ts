import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ShareTarget } from '@/lib/sharing/shareTarget';
import { type ConflictChoice, resolveConflict } from '@/services/files/conflicts';
import { type ImportHandlers, importPickedFiles, type ImportResult } from '@/services/files/importFiles';
import { prepareShare } from '@/services/files/prepareShare';
import { createFolder, deleteNodes, moveNodes, renameNode } from '@/services/files/treeOperations';
import { createEmptyFile, type FileVersion } from '@/services/files/writeFiles';

import { useAccountServices } from './services';

interface NewEntry {
  parentId: string | null;
  name: string;
}

export function useCreateFolder(): UseMutationResult<string, Error, NewEntry> {
  const { context } = useAccountServices();
  return useMutation({ mutationFn: ({ parentId, name }) => createFolder(context, parentId, name) });
}

export function useCreateEmptyFile(): UseMutationResult<FileVersion, Error, NewEntry> {
  const { context } = useAccountServices();
  return useMutation({ mutationFn: ({ parentId, name }) => createEmptyFile(context, parentId, name) });
}

export function useImportFiles(): UseMutationResult<
  ImportResult,
  Error,
  ImportHandlers & { parentId: string | null }
> {
  const { context } = useAccountServices();
  return useMutation({
    mutationFn: ({ parentId, ...handlers }) => importPickedFiles(context, parentId, handlers),
  });
}

export function useRenameNode(): UseMutationResult<void, Error, { id: string; name: string }> {
  const { context } = useAccountServices();
  return useMutation({ mutationFn: ({ id, name }) => renameNode(context, id, name) });
}

export function useMoveNodes(): UseMutationResult<void, Error, { ids: string[]; parentId: string | null }> {
  const { context } = useAccountServices();
  return useMutation({ mutationFn: ({ ids, parentId }) => moveNodes(context, ids, parentId) });
}

export function useDeleteNodes(): UseMutationResult<void, Error, string[]> {
  const { context } = useAccountServices();
  return useMutation({ mutationFn: (ids) => deleteNodes(context, ids) });
}

export function useResolveConflict(): UseMutationResult<
  void,
  Error,
  { copyId: string; choice: ConflictChoice }
> {
  const { context } = useAccountServices();
  return useMutation({ mutationFn: ({ copyId, choice }) => resolveConflict(context, copyId, choice) });
}

export function usePrepareShare(): UseMutationResult<ShareTarget, Error, string[]> {
  const { context, fileSync } = useAccountServices();
  return useMutation({ mutationFn: (ids) => prepareShare(context, fileSync, ids) });
}
