export const toolbar = {
  'toolbar.emoji': 'Emoji',
  'toolbar.clipboard': 'Clipboard',
  'toolbar.unavailable': '{label}, unavailable: {reason}',
  'toolbar.panelFailed': 'That panel stopped working. Open it again.',
} as const;
