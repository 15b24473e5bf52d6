import { WelcomeScreen } from '../welcome/WelcomeScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileRoutes = { Profile: ProfileScreen, Welcome: WelcomeScreen };
