import { buildCheckpointSchema, routeSchema, skipSchema, toRouteValues } from './patrol';

const GATE = { name: 'Main gate', lat: 52.5, lng: 13.4, nfcTagId: '04A1B2C3' };
const ROUTE = { ...toRouteValues(), name: 'Night perimeter', checkpoints: [GATE] };

test('a tag that another checkpoint has is refused however it is typed', () => {
  const values = { name: 'Dock', nfcTagId: '04:a1:b2:c3', position: { lat: '1', lng: '2' } };

  const { error } = buildCheckpointSchema([GATE]).safeParse(values);

  expect(error.issues).toMatchObject([
    { path: ['nfcTagId'], message: 'Main gate already has this tag.' },
  ]);
});

test('a schedule that is switched off is neither checked nor sent', () => {
  expect(routeSchema.parse({ ...ROUTE, windowMinutes: '' }).schedule).toBeNull();
});

test('a schedule needs a start time', () => {
  const { error } = routeSchema.safeParse({ ...ROUTE, isScheduled: true });

  expect(error.issues.map(({ path }) => path)).toEqual([['startTimes']]);
});

test('a pasted skip reason loses the control characters that would get its run refused', () => {
  expect(skipSchema.parse({ reason: 'Gate\tlocked\r\n' })).toEqual({ reason: 'Gate locked' });
});
