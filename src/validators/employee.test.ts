import { buildEmployee } from '../../dev/testing/setupFactories';
import { employeeSchema, toEmployeeValues } from './employee';

function parseEmployee(overrides) {
  return employeeSchema.safeParse({ ...toEmployeeValues(buildEmployee()), ...overrides });
}

test('half a leave day can be typed with a decimal comma', () => {
  expect(parseEmployee({ annualLeaveDays: '14,5' }).data.annualLeaveDays).toBe(14.5);
});

test.each([
  ['annualLeaveDays', '14.3'],
  ['annualLeaveDays', '-1'],
  ['annualLeaveDays', ''],
  ['workingDays', []],
  ['email', 'lena@example'],
  ['fullName', '  '],
])('%s=%p is refused', (field, value) => {
  expect(parseEmployee({ [field]: value }).error.issues).toMatchObject([{ path: [field] }]);
});
