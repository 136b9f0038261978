/** Safe between tags and inside a quoted attribute. */
export const escapeHtml = (text: string): string => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** `740 KB`, `3.2 MB`, `1.4 GB`: in the decimal units that phones show. */
export function formatSize(bytes: number): string {
  if (bytes < 999_500) return `${Math.max(Math.round(bytes / 1e3), Math.sign(bytes))} KB`;
  return bytes < 999_950_000 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
}
