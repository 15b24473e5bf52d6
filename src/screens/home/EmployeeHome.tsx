import type { ReactElement } from 'react';

import { CurrentShifts } from './CurrentShifts';
import { NextShifts } from './NextShifts';

export function EmployeeHome(): ReactElement {
  return (
    <>
      <CurrentShifts />
      <NextShifts />
    </>
  );
}
