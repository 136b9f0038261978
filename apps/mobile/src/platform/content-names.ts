import { requireOptionalNativeModule } from 'expo';

/** The app's own module, in modules/content-names. Only Android has content addresses. */
export const contentNames = requireOptionalNativeModule<{ displayName(uri: string): Promise<string | null> }>(
  'ContentNames',
);
