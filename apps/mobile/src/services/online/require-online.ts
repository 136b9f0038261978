import { isOnline } from '@/platform/online';
import { toast } from '@/ui';
import * as strings from '@/ui/strings';

/** For an action that needs a connection: says "Offline" and gives false when there is none. */
export async function requireOnline(): Promise<boolean> {
  const online = await isOnline();
  if (!online) toast(strings.common.offline);
  return online;
}
