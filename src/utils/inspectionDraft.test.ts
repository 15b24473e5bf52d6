import * as fc from 'fast-check';

import { NOW } from '../../dev/testing/factories';
import { addPendingItem, createDraft, describeMissingInput, finishDraft } from './inspectionDraft';

test('a pasted label loses the control characters that the server refuses', () => {
  const draft = addPendingItem({ ...createDraft(null, NOW), pendingLabel: ' Gate\t\nlocks\n' });

  expect(draft.items.map(({ label }) => label)).toEqual(['Gate locks']);
});

test('a draft either finishes with every answer or says what is missing', () => {
  const results = fc.array(fc.constantFrom('pass', 'fail', 'na', null), { maxLength: 4 });
  fc.assert(
    fc.property(results, (answers) => {
      const items = answers.map((result) => ({ label: 'Item', result, note: '', photo: null }));
      const draft = { ...createDraft(null, NOW), items };

      const finishedItems = finishDraft(draft, NOW)?.items;

      expect(finishedItems).toEqual(describeMissingInput(draft) ? undefined : items);
    }),
    { seed: 1 },
  );
});
