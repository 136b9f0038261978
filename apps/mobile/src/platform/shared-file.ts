export interface SharedFile {
  /** As the receiver will see it. It may come from a book, and is made safe here. */
  name: string;
  mimeType: string;
  /** A stored file, or what was generated. */
  content: { path: string } | { text: string } | { bytes: Uint8Array };
}
