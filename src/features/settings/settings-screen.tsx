import { useState } from 'react';

import type { ExportScope } from '../../core/archive/export/export-plan';
import { TabScreen } from '../../ui/screen/screen';
import { ScreenScroll } from '../../ui/screen/screen-scroll';
import { ExportSheet } from '../export/export-sheet';
import { ArchiveSection } from './archive-section';
import { EraseSection } from './erase-section';
import { SecuritySection } from './security-section';
import { StorageSection } from './storage-section';

export function SettingsScreen() {
  const [exportScope, setExportScope] = useState<ExportScope | null>(null);
  const exportArchive = () => setExportScope({ type: 'archive' });
  return (
    <TabScreen title="Settings">
      <ScreenScroll>
        <SecuritySection />
        <StorageSection />
        <ArchiveSection onExport={exportArchive} />
        <EraseSection onExport={exportArchive} />
      </ScreenScroll>
      <ExportSheet scope={exportScope} onClose={() => setExportScope(null)} />
    </TabScreen>
  );
}
