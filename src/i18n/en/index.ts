import { accidents } from './accidents';
import { announcements } from './announcements';
import { approvals } from './approvals';
import { assets } from './assets';
import { clock } from './clock';
import { common } from './common';
import { company } from './company';
import { components } from './components';
import { dates } from './dates';
import { device } from './device';
import { employment } from './employment';
import { errors, failures } from './errors';
import { files } from './files';
import { forms } from './forms';
import { home, tabs } from './home';
import { imports } from './imports';
import { inspections } from './inspections';
import { leave } from './leave';
import { notifications } from './notifications';
import { organization } from './organization';
import { outbox } from './outbox';
import { patrols } from './patrols';
import { points } from './points';
import { profile } from './profile';
import { reports } from './reports';
import { requests } from './requests';
import { schedule } from './schedule';
import { shiftReviews } from './shiftReviews';
import { shifts } from './shifts';
import { signIn } from './signIn';
import { staff } from './staff';
import { tasks } from './tasks';
import { timesheets } from './timesheets';
import { welcome } from './welcome';
import { work } from './work';
import { workflows } from './workflows';

export const en = {
  accidents,
  announcements,
  approvals,
  assets,
  clock,
  common,
  company,
  components,
  dates,
  device,
  employment,
  errors,
  failures,
  files,
  forms,
  home,
  imports,
  inspections,
  leave,
  notifications,
  organization,
  outbox,
  patrols,
  points,
  profile,
  reports,
  requests,
  schedule,
  shiftReviews,
  shifts,
  signIn,
  staff,
  tabs,
  tasks,
  timesheets,
  welcome,
  work,
  workflows,
};
