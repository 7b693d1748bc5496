export const devices = {
  title: 'Devices',
  thisDevice: 'This device',
  platforms: { ios: 'iOS', android: 'Android' },
  activeNow: '{{platform}} · active now',
  lastSeenToday: '{{platform}} · last seen {{time}}',
  lastSeenYesterday: '{{platform}} · last seen yesterday',
  lastSeen: '{{platform}} · last seen {{date}}',
  footer: 'To add a device, install Copal on it and sign in. To remove this one, sign out in Settings.',
  unlinkedTitle: 'No longer linked',
  unlinkedFooter: 'Their backups stay in your account, and you can still restore them.',
  outdated: 'This list may be out of date.',
  unlink: {
    action: 'Unlink',
    label: 'Unlink {{name}}',
    title: 'Unlink {{name}}?',
    message:
      'Linked on {{date}}. It loses access now, and erases its key the next time it connects. Its backups stay in your account.',
    done: '{{name}} was unlinked',
  },
  name: {
    title: 'Device name',
    message: 'Your other devices show this name. Unlike your backup, the server can read it.',
    field: 'Name',
    required: 'Enter a name',
  },
} as const;
