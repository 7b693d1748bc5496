export const onboarding = {
  welcome: {
    tagline: 'Your photos, contacts, calendars and files, backed up with a key only you hold.',
    encrypted: 'End-to-end encrypted',
    restore: 'One-tap restore',
  },
  reasons: {
    sessionExpired: {
      title: 'Your session has expired.',
      message: 'Sign in again, and your backups continue where they stopped.',
    },
    deviceRevoked: {
      title: 'This device was unlinked.',
      message: 'Its key and everything Copal kept on it have been erased.',
    },
    accountDeleted: { title: 'Your account was deleted.', message: 'Its backups have been removed.' },
  },
  server: {
    current: 'Server: {{address}}',
    none: 'No server chosen',
    change: 'Change',
    choose: 'Choose',
    changeLabel: 'Change server',
    title: 'Choose your server',
    message: 'Copal keeps your encrypted backup on a server that you, or someone you trust, runs.',
    field: 'Server address',
    placeholder: 'backup.example.org',
    confirm: 'Connect',
    unencrypted: 'The connection to this server is not encrypted. Use it only on a network you trust.',
  },
  fields: {
    email: 'E-mail',
    password: 'Password',
    accountPassword: 'Account password',
    repeatPassword: 'Repeat password',
    passphrase: 'Passphrase',
    repeatPassphrase: 'Repeat passphrase',
  },
  rules: {
    email: 'Enter an e-mail address, like sam@example.org',
    passwordRequired: 'Enter your password',
    passphraseRequired: 'Enter your passphrase',
    minLength: 'At least {{count}} characters',
    maxLength: 'At most {{count, number}} characters',
    passwordMismatch: 'The passwords don’t match',
    passphraseMismatch: 'The passphrases don’t match',
  },
  signUp: {
    title: 'Create your account',
    description: 'You’ll sign in with this e-mail address and password on each of your devices.',
    submit: 'Create account',
    alternative: 'I already have an account',
  },
  signIn: {
    title: 'Sign in',
    description: 'Use your account on {{address}}.',
    submit: 'Sign in',
    alternative: 'I don’t have an account yet',
  },
  replacesAccount:
    'This phone still holds data of {{email}}. Using another account erases it here, including changes that were not uploaded.',
  keySetup: {
    title: 'Create your private key',
    description: 'This passphrase encrypts everything you back up. It never leaves your phone.',
    warningTitle: 'It cannot be recovered.',
    warning: 'If you lose it, nobody can open your backup. Write it down.',
    isSaved: 'I have saved my passphrase',
    saveFirst: 'Save your passphrase somewhere safe, then tick the box.',
    submit: 'Create key',
  },
  keyUnlock: {
    title: 'Unlock your backup',
    description: 'Enter the private key passphrase for {{email}}. It is not your account password.',
    submit: 'Unlock',
  },
  lostPassphrase: {
    action: 'I lost my passphrase',
    title: 'Your data cannot be recovered without it',
    message:
      'Your passphrase never reaches the server, so nobody can reset it or open your backup for you. Look for it in your password manager or your notes.',
    linkedDeviceHint:
      'A device that is still signed in keeps working. Don’t sign it out: restore your data there, then back it up to a new account.',
    confirm: 'I understand',
  },
} as const;
