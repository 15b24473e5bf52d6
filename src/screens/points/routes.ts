import { PointDetailScreen } from './PointDetailScreen';
import { PointFormScreen } from './PointFormScreen';
import { PointsScreen } from './PointsScreen';

export const pointRoutes = {
  Points: PointsScreen,
  PointDetail: PointDetailScreen,
  PointForm: PointFormScreen,
};
