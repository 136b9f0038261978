import { requireOptionalNativeModule } from 'expo';

/** The app's own module, in modules/device-dictionary. A browser has none. */
const native = requireOptionalNativeModule<{ show(term: string): Promise<boolean> }>('DeviceDictionary');

/** False if the device has no dictionary or, on iOS, none that knows the term. */
export const showInDeviceDictionary = async (term: string): Promise<boolean> => (await native?.show(term)) ?? false;
