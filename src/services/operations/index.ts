import type { OutboxOperation } from '../outbox/types';
import * as accidents from './accidents';
import * as announcements from './announcements';
import * as assets from './assets';
import * as company from './company';
import * as employees from './employees';
import * as employment from './employment';
import * as inspections from './inspections';
import * as leave from './leave';
import * as notifications from './notifications';
import * as organization from './organization';
import * as patrols from './patrols';
import * as points from './points';
import * as punches from './punches';
import * as requests from './requests';
import * as shiftReviews from './shiftReviews';
import * as shifts from './shifts';
import * as tasks from './tasks';
import * as workflows from './workflows';

/** These modules export nothing but operations at run time. */
const modules = [
  accidents,
  announcements,
  assets,
  company,
  employees,
  employment,
  inspections,
  leave,
  notifications,
  organization,
  patrols,
  points,
  punches,
  requests,
  shiftReviews,
  shifts,
  tasks,
  workflows,
];

/** Every operation that a stored entry can name. */
export const outboxOperations: OutboxOperation[] = modules.flatMap((operations) =>
  Object.values<OutboxOperation>(operations),
);
