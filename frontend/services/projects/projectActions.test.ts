import AsyncStorage from '@react-native-async-storage/async-storage';
import { getProject, useProjectStore } from '../../stores/projectStore';
import { createMemoryFiles, type MemoryFiles } from '../../testing/createMemoryFiles';
import {
  createDownloadableModel,
  createProjectFields,
  resetProjectStore,
} from '../../testing/projectBuilders';
import { clearModelCache, loadModelFiles } from '../modelCache';
import { createProjectActions, type ProjectActions, subscribeToProjectChanges } from './projectActions';
import { PROJECT_KEY_PREFIX, PROJECT_SCHEMA_VERSION } from './projectRecords';
import { loadProjects, runProjectTransaction } from './projectTransaction';

const FIRST_PHOTO = 'file:///tmp/first.png';
const SECOND_PHOTO = 'file:///tmp/second.png';

let files: MemoryFiles;
let actions: ProjectActions;

beforeEach(() => {
  resetProjectStore();
  files = createMemoryFiles();
  files.sources.set(FIRST_PHOTO, 'first').set(SECOND_PHOTO, 'second');
  actions = createProjectActions(files);
});

function saveProject() {
  return actions.saveProject({ ...createProjectFields(files), imageUris: { thumbnail: FIRST_PHOTO } });
}

function listDocuments(directory = '') {
  return [...files.contents.keys()].filter((path) => path.startsWith(`document/${directory}`));
}

async function restartApp() {
  resetProjectStore();
  await loadProjects(files);
  await waitForBackgroundCleanup();
}

/** The in-memory adapters only use microtasks, which all run before a timer. */
function waitForBackgroundCleanup() {
  return new Promise((resolve) => setTimeout(resolve));
}

describe('saving', () => {
  it('restores the project after a restart', async () => {
    const project = await saveProject();
    await restartApp();
    expect(useProjectStore.getState().projects).toEqual([project]);
  });

  it('copies a temporary file to a relative path in the document directory', async () => {
    const { id, imagePaths } = await saveProject();
    expect(imagePaths.thumbnail).toMatch(new RegExp(`^document/projects/${id}/[\\w-]+\\.png$`));
    expect(files.contents.get(imagePaths.thumbnail!)).toBe('first');
  });

  it('keeps the model usable offline after the cache is purged', async () => {
    const { model } = await saveProject();
    await clearModelCache(files);
    files.sources.clear();
    expect((await loadModelFiles(files, model.version)).modelUri).toMatch(/^document\//);
  });

  it('keeps the media and an omitted image when saving again', async () => {
    const { id } = await saveProject();
    const { media, imagePaths } = await actions.addMedia(id, { type: 'photo', uri: SECOND_PHOTO });
    const project = await actions.saveProject({ ...createProjectFields(files, { headingDeg: 90 }), id });
    expect(project).toMatchObject({ id, headingDeg: 90, media, imagePaths });
  });

  it('deletes a replaced image', async () => {
    const { id } = await saveProject();
    const project = await actions.saveProject({
      ...createProjectFields(files),
      id,
      imageUris: { thumbnail: SECOND_PHOTO },
    });
    expect(listDocuments('projects')).toEqual([project.imagePaths.thumbnail]);
  });

  it('pins only the new model after a swap', async () => {
    const { id } = await saveProject();
    await actions.updateProject(id, { model: createDownloadableModel(files, 'version-2') });
    expect(listDocuments('models')).toEqual([
      'document/models/version-2/model.glb',
      'document/models/version-2/shade.json',
    ]);
  });

  it('refuses a pool that overlaps the house', async () => {
    const pool = { widthM: 4, lengthM: 8, depthM: 1.5, offsetX: 7, offsetZ: 0, rotationDeg: 0 };
    await expect(actions.saveProject(createProjectFields(files, { pool }))).rejects.toThrow(
      'overlaps the house',
    );
  });

  it('applies concurrent changes without losing one', async () => {
    const { id } = await saveProject();
    await Promise.all([
      actions.addMedia(id, { type: 'photo', uri: FIRST_PHOTO }),
      actions.updateProject(id, { name: 'Renamed' }),
      actions.addMedia(id, { type: 'photo', uri: SECOND_PHOTO }),
    ]);
    expect(getProject(id)).toMatchObject({ name: 'Renamed', media: { length: 2 } });
  });

  it('leaves the project and its files unchanged when the record cannot be written', async () => {
    const project = await saveProject();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
    await expect(actions.addMedia(project.id, { type: 'photo', uri: SECOND_PHOTO })).rejects.toThrow(
      'disk full',
    );
    expect(getProject(project.id)).toEqual(project);
    expect(listDocuments('projects')).toEqual([project.imagePaths.thumbnail]);
  });

  it('does not reuse the id of a deleted project', async () => {
    const { id } = await saveProject();
    await actions.deleteProject(id);
    expect((await actions.saveProject({ ...createProjectFields(files), id })).id).not.toBe(id);
  });
});

describe('a kill during a save', () => {
  /** Records what is on the disk before and after each file operation: the states that a kill can leave. */
  function recordDiskStates(projectId: string) {
    const states: { record: string; contents: Map<string, string> }[] = [];
    const recordState = async () =>
      void states.push({
        record: (await AsyncStorage.getItem(PROJECT_KEY_PREFIX + projectId))!,
        contents: new Map(files.contents),
      });
    async function recordAround(operation: () => Promise<void>) {
      await recordState();
      await operation();
      await recordState();
    }
    const recordingActions = createProjectActions({
      ...files,
      copyFile: (sourceUri, path) => recordAround(() => files.copyFile(sourceUri, path)),
      deletePath: (path) => recordAround(() => files.deletePath(path)),
    });
    return { states, recordingActions };
  }

  it('leaves exactly the previous project or the new one, with its files, at every step', async () => {
    const { id } = await saveProject();
    const { states, recordingActions } = recordDiskStates(id);
    const model = createDownloadableModel(files, 'version-2');
    await recordingActions.saveProject({
      ...createProjectFields(files, { model }),
      id,
      imageUris: { thumbnail: SECOND_PHOTO },
    });

    const outcomes = new Set<string>();
    for (const { record, contents } of states) {
      await AsyncStorage.setItem(PROJECT_KEY_PREFIX + id, record);
      files.contents.clear();
      contents.forEach((content, path) => files.contents.set(path, content));
      await restartApp();
      const {
        imagePaths,
        model: { version },
      } = getProject(id)!;
      expect(listDocuments().sort()).toEqual([
        `document/models/${version.id}/model.glb`,
        `document/models/${version.id}/shade.json`,
        imagePaths.thumbnail,
      ]);
      outcomes.add(`${version.id} ${files.contents.get(imagePaths.thumbnail!)}`);
    }
    expect([...outcomes]).toEqual(['version-1 first', 'version-2 second']);
  });
});

describe('deleting', () => {
  it('removes the record, the media and the pinned model', async () => {
    const { id } = await saveProject();
    await actions.addMedia(id, { type: 'photo', uri: SECOND_PHOTO });
    await actions.deleteProject(id);
    expect(await AsyncStorage.getItem(PROJECT_KEY_PREFIX + id)).toBeNull();
    expect(listDocuments()).toEqual([]);
  });

  it('keeps a model that another project uses', async () => {
    await saveProject();
    await actions.deleteProject((await saveProject()).id);
    expect(listDocuments('models')).toContain('document/models/version-1/model.glb');
  });

  it('removes the file of one photo', async () => {
    const { id, imagePaths } = await saveProject();
    const { media } = await actions.addMedia(id, { type: 'photo', uri: SECOND_PHOTO });
    await actions.deleteMedia(id, media[0].id);
    expect(listDocuments('projects')).toEqual([imagePaths.thumbnail]);
  });
});

describe('loading', () => {
  it.each([
    ['corrupt', () => '{"schemaVersion":'],
    [
      'from a newer app version',
      (project: unknown) => JSON.stringify({ schemaVersion: PROJECT_SCHEMA_VERSION + 1, project }),
    ],
  ])('skips a record that is %s and keeps its files', async (_description, createRecord) => {
    const unreadableProject = await actions.saveProject({
      ...createProjectFields(files, { model: createDownloadableModel(files, 'version-2') }),
      imageUris: { thumbnail: SECOND_PHOTO },
    });
    const readableProject = await saveProject();
    const documents = listDocuments();
    await AsyncStorage.setItem(PROJECT_KEY_PREFIX + unreadableProject.id, createRecord(unreadableProject));
    await restartApp();
    expect(useProjectStore.getState()).toMatchObject({
      projects: [readableProject],
      unreadableIds: [unreadableProject.id],
    });
    expect(listDocuments()).toEqual(documents);
  });

  it('deletes nothing when the storage cannot be read', async () => {
    await saveProject();
    const documents = listDocuments();
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('database locked'));
    await restartApp();
    expect(useProjectStore.getState().status).toBe('failed');
    expect(listDocuments()).toEqual(documents);
  });
});

describe('subscribeToProjectChanges', () => {
  const listener = jest.fn();
  let unsubscribe: () => void;

  beforeEach(() => {
    listener.mockReset();
    unsubscribe = subscribeToProjectChanges(listener);
  });
  afterEach(() => unsubscribe());

  it("reports the user's changes but not a direct transaction", async () => {
    const project = await saveProject();
    await runProjectTransaction(files, project.id, () => ({ ...project, name: 'From the server' }));
    await actions.deleteProject(project.id);
    expect(listener.mock.calls.map(([change]) => change.type)).toEqual(['saved', 'deleting']);
  });

  it('keeps the project when a listener cannot record its deletion', async () => {
    const { id } = await saveProject();
    listener.mockRejectedValueOnce(new Error('disk full'));
    await expect(actions.deleteProject(id)).rejects.toThrow('disk full');
    expect(getProject(id)).toBeDefined();
  });
});
