export const lock = {
  enter: 'Enter your passcode',
  enterCurrent: 'Enter your current passcode',
  choose: 'Choose a 6-digit passcode',
  repeat: 'Repeat the new passcode',
  mismatch: 'They didn’t match. Start again.',
  wrong_one: 'Wrong passcode. {{count}} try left.',
  wrong_other: 'Wrong passcode. {{count}} tries left.',
  blocked: 'Too many tries. Try again in {{time}}.',
  progress: '{{count}} of {{total}} digits entered',
  deleteDigit: 'Delete last digit',
  biometrics: { face: 'Unlock with face', fingerprint: 'Unlock with fingerprint' },
  biometricsPrompt: 'Unlock Copal',
  forgot: {
    action: 'Forgot passcode?',
    title: 'Sign out to reset the passcode',
    message:
      'Your backups stay in your account, but changes that were not uploaded are lost. To return you need your account password and your passphrase.',
  },
  unavailable: {
    title: 'Copal can’t open its data',
    signOutTitle: 'Sign out and start again',
  },
  settings: {
    title: 'Passcode',
    switch: 'Lock with a passcode',
    change: 'Change passcode',
    footer:
      'Copal locks when it starts and after a minute in the background. Backups go on while it is locked.',
    hasBeenSet: 'Passcode is on',
    hasBeenChanged: 'Passcode changed',
    hasBeenRemoved: 'Passcode is off',
  },
} as const;
