import type { ReactElement } from 'react';
import { SearchesSection } from '@/features/lookup/searches';
import { StorageSections } from '@/features/storage/storage-sections';
import { SyncSection } from '@/features/sync/sync-section';
import { Screen } from '@/ui';
import * as strings from '@/ui/strings';
import { AppearanceSection } from './appearance';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title={strings.common.tabs.settings} scroll>
      <AppearanceSection />
      <SyncSection />
      <StorageSections />
      <SearchesSection />
    </Screen>
  );
}
