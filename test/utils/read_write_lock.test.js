import {ReadWriteLock} from '../../src/utils/read_write_lock';

it('lets a shared task nest another while an exclusive task waits', async () => {
  const lock = new ReadWriteLock();
  const events = [];

  await Promise.all([
    lock.runShared(() => lock.runShared(() => events.push('nested'))),
    lock.runExclusive(() => events.push('exclusive')),
  ]);

  expect(events).toEqual(['nested', 'exclusive']);
});

it('runs a shared task after the exclusive task has rejected', async () => {
  const lock = new ReadWriteLock();
  const events = [];

  await Promise.all([
    lock
      .runExclusive(async () => {
        await Promise.resolve();
        events.push('exclusive');
        throw new Error('injected failure');
      })
      .catch(() => {}),
    lock.runShared(() => events.push('shared')),
  ]);

  expect(events).toEqual(['exclusive', 'shared']);
});
