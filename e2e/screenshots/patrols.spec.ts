import {
  addCheckpoint,
  CHECKPOINTS,
  createRoute,
  openPatrols,
  openRoute,
  scanCheckpoints,
  startPatrol,
  turnOnContinuousScan,
} from '../patrolSteps';
import { pickDateOrTime, pressButton } from '../setupSteps';
import {
  captureAtText,
  controlDevice,
  createEmployee,
  expect,
  getData,
  signIn,
  test,
} from '../support';

const FURTHER_CHECKPOINTS = [
  { name: 'East stairwell', nfcTagId: '04D4D4D4', lat: 52.529, lng: 13.371 },
  { name: 'Roof access', nfcTagId: '04E5E5E5', lat: 52.5299, lng: 13.3738 },
  { name: 'Fuel store', nfcTagId: '04F6F6F6', lat: 52.528, lng: 13.3742 },
];

test("a guard's run", async ({ company, openApp }) => {
  await createRoute(company, { checkpoints: [...CHECKPOINTS, ...FURTHER_CHECKPOINTS] });
  const page = await openApp(await createEmployee(company));
  await openPatrols(page);
  await openRoute(page);
  await pressButton(page, 'Start patrol');
  await captureAtText(page, 'Synced', 'patrols-run-started');
  await pressButton(page, 'Scan tag');
  await captureAtText(page, /^Hold your phone/, 'patrols-run-scanning');
  await pressButton(page, 'Cancel');
  await controlDevice(page, 'setAirplaneMode', true);
  await turnOnContinuousScan(page);
  await scanCheckpoints(page);
  await expect(page.getByText('Generator room scanned')).toBeHidden();
  await captureAtText(page, '3 of 6 checkpoints', 'patrols-run-offline');
  await pressButton(page, "Can't scan East stairwell");
  await page.getByRole('radio', { name: 'Area locked or blocked' }).click();
  await captureAtText(page, 'Mark as unverified', 'patrols-run-skip');
  await pressButton(page, 'Mark as unverified');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');
  await captureAtText(page, 'Resume', 'patrols-routes-in-progress');
  await controlDevice(page, 'setAvailability', 'nfcReader', 'disabled');
  await pressButton(page, 'Resume');
  await captureAtText(page, /NFC is switched off/, 'patrols-run-nfc-off');
  await pressButton(page, 'Finish patrol');
  await captureAtText(page, 'Finish anyway', 'patrols-run-finish-early');
  await pressButton(page, 'Finish anyway');
  await captureAtText(page, 'Patrol incomplete', 'patrols-run-summary');
});

test('a route that is deleted while it is open', async ({ company, openApp }) => {
  const params = { path: { id: (await createRoute(company)).id } };
  const page = await openApp(await createEmployee(company));
  await openPatrols(page);
  await openRoute(page);
  await getData(company.manager.api.DELETE('/patrol-routes/{id}', { params }));
  await captureAtText(page, 'This route was deleted', 'patrols-route-deleted');
});

test('a complete run', async ({ company, openApp }) => {
  await createRoute(company);
  const page = await openApp(await createEmployee(company));
  await openPatrols(page);
  await startPatrol(page);
  await scanCheckpoints(page);
  await pressButton(page, 'Finish patrol');
  await expect(page.getByText('Generator room scanned')).toBeHidden();
  await captureAtText(page, 'Patrol complete', 'patrols-run-complete');
});

test("a manager's first route", async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await openPatrols(page, 'History');
  await captureAtText(page, 'No patrols yet', 'patrols-history-empty');
  await pressButton(page, 'Filter patrols');
  await pickDateOrTime(page, 'From', '2025-12-24');
  await captureAtText(page, '24 Dec 2025', 'patrols-filters-date');
  await pressButton(page, 'Show patrols');
  await captureAtText(page, 'No patrols match', 'patrols-history-no-match');
  await page.getByRole('radio', { name: 'Missed' }).click();
  await captureAtText(page, 'No missed patrols', 'patrols-missed-empty');
  await page.getByRole('radio', { name: 'Routes' }).click();
  await captureAtText(page, 'No patrol routes yet', 'patrols-routes-empty');
  await pressButton(page, 'Add route');
  await pressButton(page, 'Save');
  await captureAtText(page, 'Add at least one checkpoint.', 'patrols-form-errors');
  await page.getByLabel('Name', { exact: true }).fill('Night perimeter');
  for (const checkpoint of CHECKPOINTS) await addCheckpoint(page, checkpoint);
  await captureAtText(page, 'Checkpoints', 'patrols-form');
  await page.getByRole('switch', { name: 'On a schedule' }).click();
  await pressButton(page, 'Add start time');
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureAtText(page, /A patrol that nobody starts/, 'patrols-form-schedule');
  await pressButton(page, /^2 Loading dock/);
  await captureAtText(page, 'Edit checkpoint', 'patrols-form-checkpoint');
});

test("the demo manager's patrols", async ({ openApp }) => {
  const page = await openApp(await signIn('daniel@example.com'));
  await captureAtText(page, /^Start by/, 'patrols-home');
  await pressButton(page, /incomplete patrol/);
  await captureAtText(page, /^Incomplete$/, 'patrols-incomplete');
  await pressButton(page, 'Back');
  await openPatrols(page);
  await captureAtText(page, 'All routes', 'patrols-routes');
  await openRoute(page);
  await captureAtText(page, 'Client report', 'patrols-route');
  await pressButton(page, /Client report/);
  await captureAtText(page, 'Share PDF', 'patrols-report');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'History' }).click();
  await captureAtText(page, 'In progress', 'patrols-history');
  await pressButton(page, /In progress/);
  await captureAtText(page, /^Last update/, 'patrols-detail-in-progress');
  await pressButton(page, 'Back');
  await pressButton(page, 'Filter patrols');
  await page.getByRole('radio', { name: 'Incomplete' }).click();
  await captureAtText(page, 'Show patrols', 'patrols-filters');
  await pressButton(page, 'Show patrols');
  await page
    .getByRole('button', { name: /Incomplete$/ })
    .first()
    .click();
  await captureAtText(page, 'Walked track', 'patrols-detail-incomplete');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Missed' }).click();
  await captureAtText(page, /^\d\d:00 – \d\d:00$/, 'patrols-missed');
  await pressButton(page, /^Night perimeter/);
  await captureAtText(page, /^Nobody started/, 'patrols-missed-detail');
});
