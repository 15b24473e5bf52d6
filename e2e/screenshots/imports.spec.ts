import { chooseCsv, HEADER, openStaffImport } from '../importSteps';
import { pressButton } from '../setupSteps';
import { captureAtText, controlDevice, createEmployee, holdRequests, test } from '../support';

test('importing staff', async ({ company, openApp }) => {
  const { email } = await createEmployee(company);
  const lines = [
    `${HEADER};Role;Leave used;Phone`,
    'Jürgen Weiß;j.weiss@example.net;Facilities;Technician;03/02/2024;28;;2,5',
    'Sofia Rossi;s.rossi@example.net;Operations;Supervisor;01/09/2021;30;Manager',
    'Maria Alexandra Konstantinopoulou-Featherstonehaugh da Silva;maria@example.net;;;05/05/2025;26',
    `Maya Demir;${email};Operations;Security Officer;01/01/2024;14`,
    'Omar Haddad;omar.example.net;Operations;Security Officer;last spring;26',
    'Lena Fischer;l.fischer@example.net;Operations;Security Officer;02/06/2023;',
    'Sofia Rossi;s.rossi@example.net;Operations;Supervisor;01/09/2021;30',
  ];
  const page = await openApp(company.manager);
  await openStaffImport(page);
  await captureAtText(page, 'Add everyone at once', 'import-start');
  await chooseCsv(page, ['Name;E-mail', 'Ada Berg;ada@example.net']);
  await captureAtText(page, /Add these columns/, 'import-missing-columns');

  const releaseCheck = await holdRequests(page, '**/imports/staff/preview');
  await chooseCsv(page, lines);
  await captureAtText(page, /Step 1 of 2/, 'import-checking');
  releaseCheck();
  await captureAtText(page, /Which date is/, 'import-date-question');
  await pressButton(page, /Day first/);
  await captureAtText(page, /Row 6/, 'import-preview-bad');
  await pressButton(page, 'New, 3');
  await captureAtText(page, 'Jürgen Weiß', 'import-preview-new');
  await pressButton(page, 'Existing, 1');
  await controlDevice(page, 'setAirplaneMode', true);
  await pressButton(page, 'Add 3 people');
  await captureAtText(page, 'Needs a connection.', 'import-preview-existing-offline');
  await controlDevice(page, 'setAirplaneMode', false);

  const releaseImport = await holdRequests(page, '**/imports/staff');
  await pressButton(page, 'Add 3 people');
  await captureAtText(page, /Step 2 of 2/, 'import-importing');
  releaseImport();
  await captureAtText(page, '3 people added', 'import-done');
});
