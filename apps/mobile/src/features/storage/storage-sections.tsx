import type { ReactElement } from 'react';
import { ContentServerSection } from './content-server/server-section';
import { DrivesSection } from './drives-section';
import { SharesSection } from './shares/shares-section';

export function StorageSections(): ReactElement {
  return (
    <>
      <DrivesSection />
      <SharesSection />
      <ContentServerSection />
    </>
  );
}
