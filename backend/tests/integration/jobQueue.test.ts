import { expect, test } from 'vitest';
import { deleteFilesJob } from '../../src/jobs/deleteFilesJob.ts';
import { runQueuedJobs, useTestServer } from '../support/testServer.ts';

const server = useTestServer();

test('runs a job whose transaction committed', async () => {
  await server.objectStore.put('a/file', Buffer.from('content'));
  await server.database
    .transaction()
    .execute((transaction) => server.jobQueue.enqueue(transaction, deleteFilesJob, { directoryKeys: ['a'] }));

  await runQueuedJobs(server);

  expect(await server.objectStore.getSizeBytes('a/file')).toBeNull();
});

test('drops a job whose transaction rolled back', async () => {
  const transaction = await server.database.startTransaction().execute();
  await server.jobQueue.enqueue(transaction, deleteFilesJob, { directoryKeys: ['a'] });
  await transaction.rollback().execute();

  expect(await runQueuedJobs(server)).toBe(0);
});
