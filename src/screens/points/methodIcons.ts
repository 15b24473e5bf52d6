export const METHOD_ICONS = {
  gps: { icon: 'navigate-outline', tone: 'info' },
  qr: { icon: 'qr-code-outline', tone: 'accent' },
  nfc: { icon: 'radio-outline', tone: 'success' },
  bluetooth: { icon: 'bluetooth-outline', tone: 'pink' },
} as const;
