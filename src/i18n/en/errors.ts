import type { ErrorResponse } from '@/services/generated/api';

import { accidentErrors } from './accidents';
import { assetErrors } from './assets';
import { clockErrors } from './clock';
import { companyErrors } from './company';
import { employmentErrors } from './employment';
import { fileErrors } from './files';
import { importErrors } from './imports';
import { leaveErrors } from './leave';
import { organizationErrors } from './organization';
import { patrolErrors } from './patrols';
import { pointErrors } from './points';
import { requestErrors } from './requests';
import { scheduleErrors } from './schedule';
import { shiftReviewErrors } from './shiftReviews';
import { signInErrors } from './signIn';
import { staffErrors } from './staff';
import { taskErrors } from './tasks';

const serverProblem = 'Shiftmark is having trouble right now. Try again in a moment.';

/** The text of every error code. A placeholder names one of the error's `params`. */
export const errors = {
  body_too_large: 'This is too large to send. The limit is %{limitMb} MB.',
  database_unavailable: serverProblem,
  forbidden: "You don't have permission to do this.",
  id_conflict: "This couldn't be saved. Enter it again.",
  internal_error: serverProblem,
  not_found: 'This no longer exists. It may have been deleted.',
  unknown_route: 'Update Shiftmark to do this.',
  validation_failed: "This value can't be used. Check it and try again.",
  ...accidentErrors,
  ...assetErrors,
  ...clockErrors,
  ...companyErrors,
  ...employmentErrors,
  ...fileErrors,
  ...importErrors,
  ...leaveErrors,
  ...organizationErrors,
  ...patrolErrors,
  ...pointErrors,
  ...requestErrors,
  ...scheduleErrors,
  ...shiftReviewErrors,
  ...signInErrors,
  ...staffErrors,
  ...taskErrors,
} satisfies Record<ErrorResponse['code'], string | { one: string; other: string }>;

export const failures = {
  needsConnection: 'Needs a connection.',
  storageFull: "This couldn't be saved on your phone. Free up some space and try again.",
  unexpected: 'Something went wrong. Try again.',
  unreachable: "We couldn't reach Shiftmark. Check your connection and try again.",
};
