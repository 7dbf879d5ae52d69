import fc from 'fast-check';
import {WrappedColumns} from '../../../src/stores/models/WrappedColumns';
import {PROPERTY_OPTIONS} from '../../support/tab_arbitraries';
import {buildColumn, buildColumns} from '../../support/tab_fixtures';

const columnArbitrary = fc
  .tuple(fc.nat(24), fc.nat(4))
  .map(([fret, roll]) => buildColumn({1: fret}, {barLine: roll === 0}));

const editArbitrary = fc.record({
  position: fc.nat(),
  removedCount: fc.nat(10),
  addedColumns: fc.array(columnArbitrary, {maxLength: 10}),
});

/** Makes the same edits to a WrappedColumns and an array, and passes on both. */
function assertAfterEdits(assertColumns) {
  fc.assert(
    fc.property(
      fc.array(columnArbitrary, {minLength: 101, maxLength: 150}),
      fc.array(editArbitrary, {maxLength: 10}),
      (initialColumns, edits) => {
        const expected = [...initialColumns];
        const columns = new WrappedColumns(initialColumns);
        for (const {position, removedCount, addedColumns} of edits) {
          const start = position % (expected.length + 1);
          const end = Math.min(start + removedCount, expected.length);
          expected.splice(start, end - start, ...addedColumns);
          columns.replaceRange(start, end, addedColumns);
        }
        assertColumns(columns, expected);
      },
    ),
    PROPERTY_OPTIONS,
  );
}

describe('WrappedColumns', () => {
  it('has the same column at each index as an array with the same edits', () => {
    assertAfterEdits((columns, expected) => {
      expect(
        Array.from({length: columns.length}, (_, index) => columns.at(index)),
      ).toEqual(expected);
    });
  });

  it('has the same rows after edits as a list wrapped from the start', () => {
    assertAfterEdits((columns, expected) => {
      expect(columns.rows).toEqual(new WrappedColumns(expected).rows);
    });
  });

  it('rebuilds only the rows near an insertion in 2,000 columns', () => {
    const columns = new WrappedColumns(buildColumns(2000));
    const oldRows = new Set(columns.rows);

    columns.replaceRange(1003, 1003, [buildColumn()]);

    expect(columns.rows.filter(row => !oldRows.has(row))).toHaveLength(5);
  });
});
