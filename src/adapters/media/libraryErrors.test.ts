import { isDeletionDeclined, toLibraryError } from './libraryErrors';

function createNativeError(code: string, message = 'failed'): Error {
  return Object.assign(new Error(message), { code });
}

test.each([
  ['ERR_ASSET_NOT_FOUND', 'source_missing'],
  ['ERR_FAILED_TO_FIND_ASSET', 'source_missing'],
  ['ERR_ASSET_PROPERTY_NOT_FOUND', 'source_missing'],
  ['ERR_FAILED_TO_GRANT_PERMISSIONS', 'permission_denied'],
  ['ERR_FAILED_TO_COPY_ASSET', 'source_unreadable'],
])('maps %s to %s', (nativeCode, expected) => {
  expect(toLibraryError(createNativeError(nativeCode), 'source_unreadable').code).toBe(expected);
});

test('keeps the file name out of the message', () => {
  const error = createNativeError('ERR_FAILED_TO_CREATE_ASSET', "File 'passport.jpg' has no extension");

  expect(toLibraryError(error, 'save_failed').message).not.toContain('passport');
});

test.each([
  ['ERR_PERMISSIONS', 'denied', true],
  ['ERR_UNEXPECTED', 'The operation couldn’t be completed. (PHPhotosErrorDomain error 3072.)', true],
  ['ERR_UNEXPECTED', 'The operation couldn’t be completed. (PHPhotosErrorDomain error 3300.)', false],
])('%s "%s" is a declined deletion: %s', (code, message, expected) => {
  expect(isDeletionDeclined(createNativeError(code, message))).toBe(expected);
});
