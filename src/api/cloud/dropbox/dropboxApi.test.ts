import { createDropboxError, DropboxServer } from '../../../../test/support/cloud/DropboxServer';
import { startConnectedProviderTest } from '../../../../test/support/cloud/startProviderTest';

async function uploadWithCommitReply(reply) {
  const { server, createUpload } = await startConnectedProviderTest('dropbox', new DropboxServer());
  server.injectFault(request => server.isCommitRequest(request), reply);
  return (await createUpload()).runAttempt();
}

it.each([
  [['path', 'malformed_path'], 'invalidPath'],
  [['path', 'disallowed_name'], 'invalidPath'],
  [['path', 'no_write_permission'], 'permissionDenied'],
  [['path', 'too_many_write_operations'], 'rateLimited'],
  [['too_many_write_operations'], 'rateLimited'],
])('reports the commit error %j as %s', async (tags, problem) => {
  await expect(uploadWithCommitReply(createDropboxError(409, tags))).rejects.toMatchObject({ problem });
});

it.each([
  [{ status: 400, body: 'This app is disabled.' }, 'This app is disabled.'],
  [createDropboxError(403, ['team_access_denied']), 'team_access_denied'],
  [{ status: 403, body: { user_message: { locale: 'en', text: 'Ask your admin.' } } }, 'Ask your admin.'],
  [{ status: 403 }, 'HTTP 403'],
])('passes on the reason of %j', async (reply, message) => {
  await expect(uploadWithCommitReply(reply)).rejects.toMatchObject({ problem: 'rejected', message });
});

it('reports a file in place of a folder as an invalid path, without trying other names', async () => {
  const { createUpload } = await startConnectedProviderTest('dropbox', new DropboxServer());
  await (await createUpload('/Plan.pdf')).runAttempt();

  const uploadPromise = (await createUpload('/Plan.pdf/Site.pdf')).runAttempt();

  await expect(uploadPromise).rejects.toMatchObject({ problem: 'invalidPath' });
});
