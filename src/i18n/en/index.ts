import { clock } from './clock';
import { common } from './common';
import { components } from './components';
import { dates } from './dates';
import { device } from './device';
import { errors, failures } from './errors';
import { forms } from './forms';
import { home, tabs } from './home';
import { organization } from './organization';
import { outbox } from './outbox';
import { points } from './points';
import { profile } from './profile';
import { schedule } from './schedule';
import { shifts } from './shifts';
import { signIn } from './signIn';
import { staff } from './staff';
import { welcome } from './welcome';

export const en = {
  clock,
  common,
  components,
  dates,
  device,
  errors,
  failures,
  forms,
  home,
  organization,
  outbox,
  points,
  profile,
  schedule,
  shifts,
  signIn,
  staff,
  tabs,
  welcome,
};
