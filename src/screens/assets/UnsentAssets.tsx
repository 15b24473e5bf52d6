import type { ReactElement } from 'react';

import { UnsentEntries } from '@/components/UnsentEntries';
import { createAsset, deleteAsset, updateAsset } from '@/services/operations/assets';

export function UnsentAssets(): ReactElement {
  return <UnsentEntries operations={[createAsset, updateAsset, deleteAsset]} />;
}
