import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { ArSessionContext } from '../../contexts/ArSessionContext';
import { createProjectActions } from '../../services/projects/projectActions';
import { createSceneStore } from '../../stores/ar/sceneStore';
import { setPlotLocation } from '../../stores/ar/sunActions';
import { getProject, useProjectStore } from '../../stores/projectStore';
import { createTrackingStore } from '../../testing/arFixtures';
import { createMemoryFiles } from '../../testing/createMemoryFiles';
import { createProjectFields, resetProjectStore } from '../../testing/projectBuilders';
import { createProviders } from '../../testing/renderWithProviders';
import { useProjectSaving } from './useProjectSaving';

const DETAILS = { name: 'Lake house', plotLabel: 'Lot 12', plotWidthM: 30, plotDepthM: 40 };

/** Reopens a saved project, and moves its house to `offsetX` 5. */
async function openEditedProject() {
  const files = createMemoryFiles();
  files.sources.set('file:///photo.jpg', 'photo');
  const actions = createProjectActions(files);
  const project = await actions.saveProject({
    ...createProjectFields(files),
    imageUris: { referencePhoto: 'file:///photo.jpg' },
  });
  const store = createTrackingStore({
    placement: { offsetX: 5, offsetZ: 0, elevationM: 0, headingDeg: 0 },
    pool: null,
    plotHeadingDeg: 0,
    anchor: null,
    referencePhotoUri: project.imagePaths.referencePhoto,
  });
  setPlotLocation(store, { lat: project.lat, lng: project.lng, timeZone: project.timeZone }, new Date());
  const session = { store, sceneStore: createSceneStore(store), viewRef: { current: null } };
  const Providers = createProviders({ files });
  const { result } = renderHook(() => useProjectSaving(project.model, project), {
    wrapper: ({ children }: { children: ReactNode }) => (
      <Providers>
        <ArSessionContext value={session}>{children}</ArSessionContext>
      </Providers>
    ),
  });
  const saveEdit = () => act(() => result.current.save.mutateAsync(DETAILS));
  return { files, actions, projectId: project.id, saveEdit };
}

function listLayouts() {
  return useProjectStore.getState().projects.map(({ name, offsetX }) => ({ name, offsetX }));
}

beforeEach(resetProjectStore);

test('saving twice updates the one project', async () => {
  const { saveEdit } = await openEditedProject();

  await saveEdit();
  await saveEdit();

  expect(listLayouts()).toEqual([{ name: 'Lake house', offsetX: 5 }]);
});

test('a photo that was added in the meantime is no conflict', async () => {
  const { actions, projectId, saveEdit } = await openEditedProject();
  await actions.addMedia(projectId, { type: 'photo', uri: 'file:///photo.jpg' });

  await saveEdit();

  expect(getProject(projectId)?.offsetX).toBe(5);
});

describe("after another phone's edit arrived while the project was open", () => {
  test('both edits survive', async () => {
    const { actions, projectId, saveEdit } = await openEditedProject();
    await actions.updateProject(projectId, { offsetX: -3 });

    await saveEdit();

    expect(listLayouts()).toHaveLength(2);
    expect(listLayouts()).toContainEqual({ name: 'Lake house', offsetX: -3 });
    expect(listLayouts()).toContainEqual({ name: 'Lake house (copy)', offsetX: 5 });
  });

  test('the copy has the reference photo', async () => {
    const { files, actions, projectId, saveEdit } = await openEditedProject();
    await actions.updateProject(projectId, { offsetX: -3 });

    await saveEdit();

    const copy = useProjectStore.getState().projects.find(({ id }) => id !== projectId);
    expect(files.contents.get(copy!.imagePaths.referencePhoto!)).toBe('photo');
  });
});
