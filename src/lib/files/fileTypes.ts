import mime from 'mime';

import { splitName } from './fileNames';

export type FileCategory =
  | 'image'
  | 'video'
  | 'audio'
  | 'pdf'
  | 'document'
  | 'spreadsheet'
  | 'presentation'
  | 'archive'
  | 'text'
  | 'other';

type FileViewer = 'image' | 'video' | 'text' | 'system';

/** A native text input becomes unresponsive above this size. */
export const MAX_TEXT_BYTES = 1_000_000;

const EXTENSIONS_BY_CATEGORY: Record<Exclude<FileCategory, 'other'>, string> = {
  image: 'jpg jpeg png gif webp heic heif avif bmp',
  video: 'mp4 m4v mov webm 3gp',
  audio: 'mp3 m4a aac wav flac ogg opus',
  pdf: 'pdf',
  document: 'doc docx odt rtf pages epub',
  spreadsheet: 'xls xlsx ods numbers',
  presentation: 'ppt pptx odp key',
  archive: 'zip rar 7z tar gz tgz tar.gz tar.bz2 tar.xz tar.zst',
  text: 'txt text md markdown csv tsv log json xml yaml yml toml ini conf srt tex html css js ts py sh sql',
};

const CATEGORY_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS_BY_CATEGORY).flatMap(([category, extensions]) =>
    extensions.split(' ').map((extension) => [`.${extension}`, category as FileCategory]),
  ),
);

export function getFileCategory(name: string): FileCategory {
  return CATEGORY_BY_EXTENSION.get(splitName(name, 'file').extension.toLowerCase()) ?? 'other';
}

export function getFileViewer(name: string, sizeBytes: number): FileViewer {
  const category = getFileCategory(name);
  if (category === 'image' || category === 'video') return category;
  return category === 'text' && sizeBytes <= MAX_TEXT_BYTES ? 'text' : 'system';
}

/** The name decides, so that a rename which changes the extension also changes the type. */
export function getMimeType(name: string): string {
  return mime.getType(splitName(name, 'file').extension) ?? 'application/octet-stream';
}

/** Returns `name`, with ".txt" added unless it already has the extension of a text format. */
export function getTextFileName(name: string): string {
  return getFileCategory(name) === 'text' ? name : `${name}.txt`;
}
