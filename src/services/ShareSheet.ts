/** The system share sheet. Each call also resolves when the user dismisses it. */
export interface ShareSheet {
  shareText: (text: string) => Promise<void>;
  shareFile: (uri: string, mimeType: string) => Promise<void>;
}
