import { AccidentDetailScreen } from './AccidentDetailScreen';
import { AccidentFormScreen } from './AccidentFormScreen';
import { AccidentsScreen } from './AccidentsScreen';

export const accidentRoutes = {
  AccidentDetail: AccidentDetailScreen,
  AccidentForm: AccidentFormScreen,
  Accidents: AccidentsScreen,
};
