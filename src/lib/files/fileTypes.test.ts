import { getFileViewer, getMimeType, getTextFileName, MAX_TEXT_BYTES } from './fileTypes';

test.each([
  ['IMG_1.HEIC', 'image'],
  ['clip.mov', 'video'],
  ['notes.md', 'text'],
  ['scan.pdf', 'system'],
  ['drawing.svg', 'system'],
  ['txt', 'system'],
])('opens %s in the %s viewer', (name, expectedViewer) => {
  expect(getFileViewer(name, 100)).toBe(expectedViewer);
});

test('hands text above the size limit to the system', () => {
  expect(getFileViewer('server.log', MAX_TEXT_BYTES + 1)).toBe('system');
});

test.each([
  ['Scan.PDF', 'application/pdf'],
  ['pdf', 'application/octet-stream'],
])('gives %s the MIME type %s', (name, expectedType) => {
  expect(getMimeType(name)).toBe(expectedType);
});

test.each([
  ['Ideas', 'Ideas.txt'],
  ['Ideas.md', 'Ideas.md'],
  ['Plan 2.0', 'Plan 2.0.txt'],
])('names the text file %s as %s', (name, expectedName) => {
  expect(getTextFileName(name)).toBe(expectedName);
});
