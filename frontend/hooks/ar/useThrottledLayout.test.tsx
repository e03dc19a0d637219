import { act, renderHook } from '@testing-library/react-native';
import { createRef, type ReactNode } from 'react';
import { type ArSession, ArSessionContext } from '../../contexts/ArSessionContext';
import { createSceneStore } from '../../stores/ar/sceneStore';
import { createCamera, createTrackingStore } from '../../testing/arFixtures';
import { useThrottledLayout } from './useThrottledLayout';

const FRAME_MS = 16;
const FRAME_COUNT = 60;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderLayout() {
  const store = createTrackingStore();
  const session: ArSession = { store, sceneStore: createSceneStore(store), viewRef: createRef() };
  const useObservedLayout = jest.fn(useThrottledLayout);
  const { result } = renderHook(useObservedLayout, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <ArSessionContext value={session}>{children}</ArSessionContext>
    ),
  });
  return { store, result, getRenderCount: () => useObservedLayout.mock.calls.length };
}

function runFrames(onFrame: (frameNumber: number) => void) {
  for (let frameNumber = 1; frameNumber <= FRAME_COUNT; frameNumber += 1) {
    act(() => {
      onFrame(frameNumber);
      jest.advanceTimersByTime(FRAME_MS);
    });
  }
  act(() => jest.runOnlyPendingTimers());
}

it('follows a twist of one second to its last heading in about ten renders', () => {
  const { store, result, getRenderCount } = renderLayout();

  runFrames((headingDeg) => store.setState(({ placement }) => ({ placement: { ...placement, headingDeg } })));

  expect(result.current.placement.headingDeg).toBe(FRAME_COUNT);
  expect(getRenderCount()).toBeGreaterThanOrEqual(8);
  expect(getRenderCount()).toBeLessThanOrEqual(11);
});

it('does not render when only the camera moves', () => {
  const { store, getRenderCount } = renderLayout();

  runFrames((x) => store.setState({ camera: createCamera({ x, z: 0 }) }));

  expect(getRenderCount()).toBe(1);
});
