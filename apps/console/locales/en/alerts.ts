export const alerts = {
  new: 'New',
  open: 'Open',
  allRead: 'Nothing unread',
  markAllRead: 'Mark all as read',
  none: 'No alerts yet',
  noneHint: 'Detected incidents, applied strategies, device faults and emergency priorities appear here.',
  backgroundOff: 'Background alerts are off. Alerts still appear here while the console is open.',
  turnOn: 'Turn on',
  allowInBrowser: 'Allow notifications for this site in the browser’s settings, then try again.',
} as const;
