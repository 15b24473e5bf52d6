import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getToday } from '@/utils/dates';
import type { AssetSummary } from '@/services/generated/api';
import { buildNewAssetValues, toAssetValues } from '@/validators/asset';
import type { Reference } from '@/validators/references';

import { AssetForm } from './AssetForm';

/** A list row holds the whole asset, so the form also opens offline. */
type AssetFormParams = { asset?: AssetSummary; holder?: Reference } | undefined;

export function AssetFormScreen({ route }: StaticScreenProps<AssetFormParams>): ReactElement {
  const { asset, holder = null } = route.params ?? {};
  const defaultValues = asset ? toAssetValues(asset) : buildNewAssetValues(getToday(), holder);
  return <AssetForm asset={asset} defaultValues={defaultValues} />;
}
