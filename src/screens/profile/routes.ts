import { WelcomeScreen } from '../welcome/WelcomeScreen';
import { IbanScreen } from './IbanScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileRoutes = { Iban: IbanScreen, Profile: ProfileScreen, Welcome: WelcomeScreen };
