import { getAutoUploadStatus, type AutoUploadConditions } from './autoUploadStatus';

const IDLE: AutoUploadConditions = { isEnabled: true, network: 'wifi', hasAccess: true, unfinishedJobs: [] };

test.each<[string, Partial<AutoUploadConditions>]>([
  ['off', { isEnabled: false }],
  ['accessNeeded', { hasAccess: false }],
  ['onWifi', {}],
  ['onAnyNetwork', { network: 'any' }],
  ['uploading', { unfinishedJobs: [{ type: 'autoUpload', state: 'running', errorCode: null }] }],
  [
    'waitingForWifi',
    { unfinishedJobs: [{ type: 'autoUpload', state: 'waitingNetwork', errorCode: 'wifi_required' }] },
  ],
  [
    'waitingForNetwork',
    { unfinishedJobs: [{ type: 'autoUpload', state: 'waitingNetwork', errorCode: 'request_timeout' }] },
  ],
  ['storageFull', { unfinishedJobs: [{ type: 'autoUpload', state: 'paused', errorCode: 'quota_exceeded' }] }],
  ['paused', { unfinishedJobs: [{ type: 'backup', state: 'paused', errorCode: null }] }],
])('the auto-upload status is %s', (expectedStatus, conditions) => {
  expect(getAutoUploadStatus({ ...IDLE, ...conditions })).toBe(expectedStatus);
});
