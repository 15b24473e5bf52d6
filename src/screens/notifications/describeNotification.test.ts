import { describeNotification } from './describeNotification';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-02T08:00:00Z') }));

test('a refused punch names its time and reason', () => {
  const params = { personName: 'Maya Demir', punchKind: 'in', code: 'not_found' };

  expect(
    describeNotification({ kind: 'punch_refused', at: '2027-03-01T22:00:00+01:00', params }),
  ).toEqual({
    title: "Maya Demir's offline punch was refused",
    detail: 'Clock-in on Mon 1 Mar 22:00. The shift was deleted.',
  });
});

test('a decision names the dates of the request', () => {
  const dates = { startDate: '2027-03-08', endDate: '2027-03-10' };
  const params = { requestType: 'leave', personName: 'Priya Nair', ...dates };

  expect(describeNotification({ kind: 'request_approved', at: null, params })).toEqual({
    title: 'Leave request approved',
    detail: '8 – 10 Mar · by Priya Nair',
  });
});

test("a user's text stays text", () => {
  const params = { title: '$& %{count} {{at}}' };

  expect(describeNotification({ kind: 'task_assigned', at: null, params }).detail).toBe(
    params.title,
  );
});

test('a kind from a newer server gets a general text', () => {
  expect(describeNotification({ kind: 'new_kind', at: null, params: {} }).title).toBe(
    'Notification',
  );
});
