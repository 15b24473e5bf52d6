import {
  buildPdf,
  choosePdf,
  createAnnouncement,
  openAnnouncementForm,
  openAnnouncements,
} from './announcementSteps';
import { pressButton } from './setupSteps';
import { controlDevice, createEmployee, expect, getData, test } from './support';
import type { User } from './support/users';

const TITLE = 'Winter safety rules';
const BANNER_NAME = new RegExp(`New: ${TITLE}`);

async function fetchReadBy({ api }: User): Promise<string[] | null> {
  const { items } = await getData(api.GET('/announcements'));
  const params = { path: { id: items[0]?.id ?? '' } };
  return (await getData(api.GET('/announcements/{id}', { params }))).readBy;
}

test('acceptance 11: opening an uploaded PDF adds the employee to readBy', async ({
  company,
  openApp,
}) => {
  const employee = await createEmployee(company);
  const managerPage = await openApp(company.manager);
  await openAnnouncements(managerPage);
  await openAnnouncementForm(managerPage);
  await choosePdf(managerPage, `${TITLE}.pdf`, buildPdf(TITLE));
  await pressButton(managerPage, 'Publish');
  await expect(managerPage.getByText('Not read yet')).toBeVisible();
  const employeePage = await openApp(employee);
  await expect(employeePage.getByRole('button', { name: BANNER_NAME })).toBeVisible();
  expect(await fetchReadBy(company.manager)).toEqual([]);

  await pressButton(employeePage, BANNER_NAME);

  await expect(employeePage.getByRole('img', { name: 'Page 1' })).toBeVisible();
  await expect(managerPage.getByText('Read by 1')).toBeVisible();
  expect(await fetchReadBy(company.manager)).toEqual([employee.employeeId]);
});

test('an announcement opened offline is read at once and reported later', async ({
  company,
  openApp,
}) => {
  const employee = await createEmployee(company);
  const { fileUrl } = await createAnnouncement(company.manager, TITLE);
  const page = await openApp(employee, { skipWelcome: false });
  const download = page.waitForEvent(
    'requestfinished',
    (request) => request.url().endsWith(fileUrl) && request.method() === 'GET',
  );
  await pressButton(page, 'Skip');
  await download;
  await controlDevice(page, 'setAirplaneMode', true);

  await pressButton(page, BANNER_NAME);

  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('1 record is waiting to be sent')).toBeVisible();
  await expect(page.getByRole('button', { name: BANNER_NAME })).toBeHidden();
  await controlDevice(page, 'setAirplaneMode', false);
  await expect.poll(() => fetchReadBy(company.manager)).toEqual([employee.employeeId]);
});

test('a removed announcement closes for an employee who has it open', async ({
  company,
  openApp,
}) => {
  const employeePage = await openApp(await createEmployee(company));
  await createAnnouncement(company.manager, TITLE);
  await pressButton(employeePage, BANNER_NAME);
  const managerPage = await openApp(company.manager);
  await openAnnouncements(managerPage);
  await pressButton(managerPage, new RegExp(TITLE));

  await pressButton(managerPage, 'Remove announcement');
  await pressButton(managerPage, 'Remove');

  await expect(managerPage.getByText('No announcements yet')).toBeVisible();
  await expect(employeePage.getByText('This announcement was removed')).toBeVisible();
});
