import { ExitFormScreen } from './ExitFormScreen';
import { PlacementFormScreen } from './PlacementFormScreen';

export const employmentRoutes = { ExitForm: ExitFormScreen, PlacementForm: PlacementFormScreen };
