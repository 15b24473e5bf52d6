import { AssetFormScreen } from './AssetFormScreen';
import { AssetsScreen } from './AssetsScreen';

export const assetRoutes = { AssetForm: AssetFormScreen, Assets: AssetsScreen };
