import { setStringAsync } from 'expo-clipboard';
import { toast } from '@/ui';
import * as strings from '@/ui/strings';

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  toast(copied ? strings.common.copied : strings.common.notCopied, { tone: copied ? 'success' : 'error' });
}
