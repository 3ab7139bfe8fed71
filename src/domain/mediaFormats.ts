const EXTENSION_BY_MIME_TYPE = new Map([
  ['image/jpeg', 'jpg'],
  ['audio/mp4', 'm4a'],
  ['audio/webm', 'webm'],
]);

export function getMediaFileName(recordId: string, mimeType: string): string {
  return `${recordId}.${EXTENSION_BY_MIME_TYPE.get(mimeType) ?? 'bin'}`;
}
