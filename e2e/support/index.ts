export { expect } from '@playwright/test';

export { getData } from './api';
export { createCompany, createEmployee, createPoint, createPunch, createShift } from './company';
export { controlDevice, presentFile } from './device';
export { test } from './fixtures';
export { captureLoadStates, failRequest } from './loadStates';
export { readCode } from './mail';
export { holdRequests } from './network';
export { captureAtText, captureScreen } from './screenshots';
export { getLocalTime } from './time';
export { generateEmail, signIn } from './users';
