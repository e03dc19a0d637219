import { useProjectStore, getProject } from '../../stores/projectStore';
import { useSessionStore } from '../../stores/sessionStore';
import { createMemoryFiles, type MemoryFiles } from '../../testing/createMemoryFiles';
import { createProjectFields, resetProjectStore } from '../../testing/projectBuilders';
import type { User } from '../../types/account';
import { hasUnsentWork, removeAccountData } from '../account/accountData';
import { requestApi } from '../apiClient';
import { ApiError, createConnectionError } from '../ApiError';
import { uploadFile } from '../fileTransfer';
import { createProjectActions, type ProjectActions } from '../projects/projectActions';
import { jobQueue, startJobQueue } from '../queue/appQueue';
import { refreshProjects, retryProjectSync, startProjectSync } from './startProjectSync';
import { waitFor } from '@testing-library/react-native';

jest.mock('../apiClient', () => ({ ...jest.requireActual('../apiClient'), requestApi: jest.fn() }));
jest.mock('../fileTransfer', () => ({ ...jest.requireActual('../fileTransfer'), uploadFile: jest.fn() }));

const ACCOUNT_ID = 'account-1';
const upload = uploadFile as jest.Mock;
let files: MemoryFiles;
let actions: ProjectActions;
let stopFunctions: (() => void)[];
/** What the server holds. The rules are tested against the real server; this only echoes. */
let remoteProjects: Map<string, Record<string, unknown> & { revision: number; media: { id: string }[] }>;
let api: Record<string, jest.Mock>;

function createError(status: number, code: string) {
  return new ApiError(status, { code, message: code });
}

function signIn(accountId = ACCOUNT_ID) {
  useSessionStore.setState({ user: { id: accountId } as User, token: `token-${accountId}` });
}

async function waitUntilSynced() {
  await refreshProjects();
  await waitFor(() => expect(jobQueue.store.getJobs()).toEqual([]), { interval: 5, timeout: 20_000 });
}

async function createSyncedProject(imageUris = {}) {
  signIn();
  const { id } = await actions.saveProject({ ...createProjectFields(files), imageUris });
  await waitUntilSynced();
  return id;
}

function editRemotely(id: string, changes: object) {
  const remote = remoteProjects.get(id)!;
  remoteProjects.set(id, { ...remote, ...changes, revision: remote.revision + 1 });
}

beforeEach(() => {
  resetProjectStore();
  files = createMemoryFiles();
  files.sources.set('file:///a.jpg', 'picture a').set('file:///b.jpg', 'picture b');
  actions = createProjectActions(files);
  remoteProjects = new Map();

  api = {
    'get /projects': jest.fn(async () => ({
      nextCursor: null,
      items: [...remoteProjects].map(([id, { revision, media }]) => ({
        id,
        revision,
        mediaIds: media.map((file) => file.id),
      })),
    })),
    'get /projects/{id}': jest.fn(
      async ({ path }) => remoteProjects.get(path.id) ?? Promise.reject(createError(404, 'notFound')),
    ),
    'put /projects/{id}': jest.fn(
      async ({ path: { id }, body: { baseRevision, writerId: _writerId, ...fields } }) => {
        const { media = [] } = remoteProjects.get(id) ?? {};
        remoteProjects.set(id, {
          ...fields,
          id,
          model: getProject(id)?.model,
          revision: baseRevision + 1,
          media,
        });
        return remoteProjects.get(id);
      },
    ),
    'delete /projects/{id}': jest.fn(async ({ path }) => void remoteProjects.delete(path.id)),
    'delete /media/{id}': jest.fn(async ({ path }) =>
      remoteProjects.forEach((remote) => (remote.media = remote.media.filter(({ id }) => id !== path.id))),
    ),
  };
  (requestApi as jest.Mock).mockImplementation((method, path, request) => api[`${method} ${path}`](request));
  upload.mockReset().mockImplementation(async (_files, _method, _path, { fields, sourceUri }) => {
    const url = `/media/${fields.id}`;
    files.sources.set(url, files.contents.get(sourceUri)!);
    remoteProjects.get(fields.projectId)!.media.push({ ...fields, url, mimeType: 'image/jpeg' });
  });
  stopFunctions = [startJobQueue(), startProjectSync(files)];
});

afterEach(async () => {
  stopFunctions.forEach((stop) => stop());
  useSessionStore.setState({ user: null, token: null });
  await jobQueue.removeJobs(() => true);
});

test('a project saved without an account is sent only after sign-in', async () => {
  const { id } = await actions.saveProject(createProjectFields(files));
  await waitUntilSynced();
  expect(remoteProjects.size).toBe(0);

  signIn();
  await waitUntilSynced();

  expect(remoteProjects.get(id)).toMatchObject({ name: 'Lake house' });
  expect(hasUnsentWork(ACCOUNT_ID)).toBe(false);
});

test('adding a photo makes no new revision', async () => {
  const id = await createSyncedProject();

  await actions.addMedia(id, { type: 'photo', uri: 'file:///a.jpg' });
  await waitUntilSynced();

  expect(remoteProjects.get(id)).toMatchObject({ revision: 1, media: [{ type: 'photo' }] });
});

test("an expired account's changes are not sent under another account", async () => {
  const id = await createSyncedProject();
  useSessionStore.setState({ token: null });
  await actions.updateProject(id, { name: 'Private' });
  api['get /projects'].mockResolvedValue({ items: [], nextCursor: null });

  signIn('account-2');
  await refreshProjects();

  expect(jobQueue.store.getJobs()).toMatchObject([{ accountId: ACCOUNT_ID, wasAttempted: false }]);
});

test('a project saved while the session is expired is not sent under another account', async () => {
  signIn();
  useSessionStore.setState({ token: null });
  const { id } = await actions.saveProject(createProjectFields(files));

  signIn('account-2');
  await refreshProjects();

  expect(getProject(id)?.sync?.accountId).toBe(ACCOUNT_ID);
  expect(api['put /projects/{id}']).not.toHaveBeenCalled();
});

test('an image replaced while a save is under way is sent after the revision that names it', async () => {
  const id = await createSyncedProject({ thumbnail: 'file:///a.jpg' });
  api['get /projects/{id}'].mockImplementationOnce(async () => {
    await actions.saveProject({
      ...createProjectFields(files),
      id,
      imageUris: { thumbnail: 'file:///b.jpg' },
    });
    return remoteProjects.get(id);
  });
  const sendFile = upload.getMockImplementation()!;
  const namedAtUpload: boolean[] = [];
  upload.mockImplementation((...parameters) => {
    namedAtUpload.push(remoteProjects.get(id)?.thumbnailId === parameters[3].fields.id);
    return sendFile(...parameters);
  });

  await actions.updateProject(id, { name: 'Renamed' });
  await waitUntilSynced();

  expect(namedAtUpload).toEqual([true]);
  expect(api['delete /media/{id}']).not.toHaveBeenCalled();
});

test('a conflict keeps both edits, each with its own reference photo', async () => {
  const id = await createSyncedProject({ referencePhoto: 'file:///a.jpg' });
  useSessionStore.setState({ token: null });
  await actions.saveProject({
    ...createProjectFields(files),
    id,
    imageUris: { referencePhoto: 'file:///b.jpg' },
  });
  editRemotely(id, { name: 'Their name' });
  api['put /projects/{id}'].mockRejectedValueOnce(createError(409, 'projectConflict'));

  signIn();
  await waitUntilSynced();

  const photoByName = useProjectStore
    .getState()
    .projects.map(({ name, imagePaths }) => [name, files.contents.get(imagePaths.referencePhoto!)]);
  expect(Object.fromEntries(photoByName)).toEqual({
    'Their name': 'picture a',
    'Lake house (copy)': 'picture b',
  });
  expect(api['delete /media/{id}']).not.toHaveBeenCalled();
});

test('an edit keeps an image that another phone has yet to upload', async () => {
  const id = await createSyncedProject();
  editRemotely(id, { thumbnailId: 'pending-image' });
  await waitUntilSynced();

  await actions.updateProject(id, { name: 'Renamed' });
  await waitUntilSynced();

  expect(remoteProjects.get(id)).toMatchObject({ name: 'Renamed', thumbnailId: 'pending-image' });
});

test('a photo deleted after its upload lost the response is deleted on the server', async () => {
  const id = await createSyncedProject();
  upload.mockRejectedValueOnce(createConnectionError('timeout', 'no response'));
  const [photo] = (await actions.addMedia(id, { type: 'photo', uri: 'file:///a.jpg' })).media;
  await waitFor(() => expect(upload).toHaveBeenCalled());

  await actions.deleteMedia(id, photo.id);
  await waitUntilSynced();

  expect(api['delete /media/{id}']).toHaveBeenCalledWith(expect.objectContaining({ path: { id: photo.id } }));
});

describe('a refused file', () => {
  async function createProjectWithRefusedPhoto() {
    const id = await createSyncedProject();
    upload.mockRejectedValueOnce(createError(422, 'mediaQuotaExceeded'));
    await actions.addMedia(id, { type: 'photo', uri: 'file:///a.jpg' });
    await actions.addMedia(id, { type: 'photo', uri: 'file:///b.jpg' });
    await waitUntilSynced();
    return id;
  }

  test('stays on the phone as unsent work, and does not block the next file', async () => {
    const id = await createProjectWithRefusedPhoto();

    expect(getProject(id)?.media).toHaveLength(2);
    expect(remoteProjects.get(id)?.media).toHaveLength(1);
    expect(hasUnsentWork(ACCOUNT_ID)).toBe(true);
  });

  test('is sent again on Retry', async () => {
    const id = await createProjectWithRefusedPhoto();

    await retryProjectSync(ACCOUNT_ID, id);
    await waitUntilSynced();

    expect(remoteProjects.get(id)?.media).toHaveLength(2);
  });
});

test('a project that the server lost is sent again with its photos', async () => {
  const id = await createSyncedProject({ thumbnail: 'file:///a.jpg' });
  remoteProjects.clear();

  await waitUntilSynced();

  expect(remoteProjects.get(id)?.media).toHaveLength(1);
});

test('a response that arrives after sign-out does not bring a project back', async () => {
  const id = await createSyncedProject();
  editRemotely(id, { name: 'Their name' });
  const signOut = new Promise<void>((resolve) =>
    api['get /projects/{id}'].mockImplementationOnce(async () => {
      useSessionStore.setState({ token: null });
      await removeAccountData(ACCOUNT_ID);
      resolve();
      return remoteProjects.get(id);
    }),
  );

  await refreshProjects();
  await signOut;
  // Every remaining step of the job is a microtask.
  await new Promise((resolve) => setTimeout(resolve));

  expect(useProjectStore.getState().projects).toEqual([]);
});
