import fc from 'fast-check';
import {NoteModel} from '../../support/note_model';

const ACTION_WEIGHTS = {
  open: 2,
  type: 8,
  retitle: 2,
  close: 2,
  create: 1,
  move: 2,
  delete: 1,
  rescan: 3,
  wait: 3,
  toggleFullDisk: 1,
  kill: 1,
  editOutside: 4,
  moveOutside: 2,
  duplicateOutside: 1,
  deleteOutside: 1,
};

const steps = fc.array(
  fc.record({
    action: fc.oneof(
      ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
        arbitrary: fc.constant(action),
        weight,
      })),
    ),
    choice: fc.nat(59),
  }),
  {maxLength: 40, size: 'max'},
);

it('loses no text or referenced media in any interleaving of edits, outside changes, moves and rescans', () =>
  fc.assert(
    fc.asyncProperty(steps, async sequence => {
      jest.clearAllTimers();
      const model = new NoteModel();
      await model.launch();

      for (const step of sequence) {
        await model.perform(step);
      }

      expect(await model.findLosses()).toEqual([]);
    }),
    {seed: 2027, numRuns: 100},
  ));
