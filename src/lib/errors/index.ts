export { hasErrorCode } from './appError';
export { getErrorMessage } from './getErrorMessage';
