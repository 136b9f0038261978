/** Keys hold only letters, digits, `.`, `-` and `_`. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  /** A browser has no secure storage, so it forgets the secret with the tab unless `keepInBrowser` is set. */
  set(key: string, value: string, options?: { keepInBrowser: boolean }): Promise<void>;
  remove(key: string): Promise<void>;
}

export const bookPasswordKey = (bookId: string): string => `book-password.${bookId}`;
