import { FilesScreen } from '@/screens/files/FilesScreen';
import { FileViewerScreen } from '@/screens/files/FileViewerScreen';
import { MoveFilesScreen } from '@/screens/files/MoveFilesScreen';
import { TextEditorScreen } from '@/screens/files/TextEditorScreen';
import { TrashScreen } from '@/screens/trash/TrashScreen';

export const filesTab = { Files: FilesScreen };

export const filesScreens = {
  FileViewer: FileViewerScreen,
  TextEditor: TextEditorScreen,
  MoveFiles: { screen: MoveFilesScreen, options: { animation: 'slide_from_bottom' } },
  Trash: TrashScreen,
} as const;
