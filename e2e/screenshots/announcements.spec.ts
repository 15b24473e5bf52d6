import {
  buildPdf,
  choosePdf,
  createAnnouncement,
  openAnnouncementForm,
  openAnnouncements,
} from '../announcementSteps';
import { pressButton } from '../setupSteps';
import {
  captureAtText,
  captureScreen,
  controlDevice,
  createEmployee,
  expect,
  holdRequests,
  signIn,
  test,
} from '../support';

test('reading announcements', async ({ openApp }) => {
  const page = await openApp(await signIn('maya@example.com'));
  await captureAtText(page, 'Winter safety rules', 'announcements-home');
  // Opening the unread one would change the demo company for the other captures.
  await page.route('**/announcements/*/read', (route) => route.abort());
  await pressButton(page, /New: Winter safety rules/);
  await captureAtText(page, /Page 1 of/, 'announcements-viewer');
});

test('managing announcements', async ({ openApp }) => {
  const page = await openApp(await signIn('priya@example.com'));
  await openAnnouncements(page);
  await captureAtText(page, 'Fire drill and assembly points', 'announcements-list');
  await pressButton(page, /Planning your annual leave/);
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
  await captureScreen(page, 'announcements-viewer-manager');
  await pressButton(page, 'Remove announcement');
  await captureAtText(page, /the PDF is deleted/, 'announcements-remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, /Who has read it/);
  await expect(
    page.getByText('Amara Diallo').or(page.getByText('Daniel Okafor')).last(),
  ).toBeVisible();
  await captureAtText(page, /have read it/, 'announcements-readers');
  await page.getByRole('radio', { name: 'Not yet' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
  await captureScreen(page, 'announcements-readers-unread');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await controlDevice(page, 'setAirplaneMode', true);
  await pressButton(page, /Fire drill/);
  await captureAtText(page, 'Not on this phone yet', 'announcements-viewer-offline');
});

test('publishing an announcement', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await openAnnouncements(page);
  await captureAtText(page, 'No announcements yet', 'announcements-empty');
  await openAnnouncementForm(page);
  await captureAtText(page, 'Choose a PDF', 'announcements-form');
  await choosePdf(page, 'Parking_rules.pdf', buildPdf('Parking rules').slice(0, 100));
  await pressButton(page, 'Publish');
  await captureAtText(page, /This PDF is damaged/, 'announcements-form-damaged');
  await choosePdf(page, 'New_parking_rules.pdf', buildPdf('New parking rules'));
  const releaseUpload = await holdRequests(page, '**/files');
  await pressButton(page, 'Publish');
  await captureAtText(page, /Step 1 of 2/, 'announcements-form-uploading');
  releaseUpload();
  await pressButton(page, /Not read yet/);
  await pressButton(page, /Who has read it/);
  await captureAtText(page, 'Nobody has opened it yet', 'announcements-readers-empty');
});

test('many unread announcements', async ({ company, openApp }) => {
  const employee = await createEmployee(company);
  const longTitle = 'Updated rules for contractors, deliveries and visitors at night';
  for (const title of ['Uniform sizes', 'Summer party', 'New parking rules', longTitle]) {
    await createAnnouncement(company.manager, title);
  }
  const page = await openApp(employee);
  await captureAtText(page, 'More unread announcements', 'announcements-home-many');
  await pressButton(page, /More unread announcements/);
  await captureAtText(page, 'Uniform sizes', 'announcements-list-employee');
});
