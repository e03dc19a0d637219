import { ViroARTrackingTargets, ViroMaterials } from '@reactvision/react-viro';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { PixelRatio } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { toRadians } from '../../../geometry/angles';
import { getSunDirection } from '../../../geometry/sunPosition';
import { GestureController } from '../../../stores/ar/GestureController';
import { createSceneStore, selectScene } from '../../../stores/ar/sceneStore';
import { createPlacedStore, getRayToGround } from '../../../testing/arFixtures';
import { closeTo } from '../../../testing/closeTo';
import { navigatorMethods, renderCounts } from '../../../testing/viroMock';
import type { ArScene, ArViewHandle, ArViewProps } from '../../adapters/ar';
import { ViroArView } from './ViroArView';

jest.mock('@reactvision/react-viro', () => require('../../../testing/viroMock'));
jest.mock('expo-keep-awake');
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    constructor(uri: string) {
      this.uri = uri;
    }
    async move(directory: string) {
      this.uri = `${directory}/${this.uri.split('/').at(-1)}`;
    }
  },
}));

const createdMaterials = jest.mocked(ViroMaterials.createMaterials).mock.calls[0][0];
const POOL = { widthM: 4, lengthM: 8, depthM: 1.5, offsetX: 9, offsetZ: 6, rotationDeg: 30 };

beforeAll(() => jest.useFakeTimers());
beforeEach(() => jest.clearAllMocks());

function createProps(scene: Partial<ArScene> = {}) {
  return {
    ref: createRef<ArViewHandle>(),
    sceneStore: createStore(() => ({ ...selectScene(createPlacedStore().getState()), ...scene })),
    isActive: true,
    onTrackingChange: jest.fn(),
    onCameraPose: jest.fn(),
    onPlaneDetected: jest.fn(),
    onImageTargetFound: jest.fn(),
    onHouseLoad: jest.fn(),
  } satisfies ArViewProps;
}

function renderView<Props extends ArViewProps>(props: Props) {
  render(<ViroArView {...props} />);
  act(() => jest.advanceTimersByTime(1000));
  act(() => jest.runOnlyPendingTimers());
  getProps('ViroARScene').onCameraTransformUpdate({
    position: [1, 2, 3],
    forward: [0, 0, -1],
    up: [0, 1, 0],
  });
  return props;
}

const findAll = (type: string) => screen.UNSAFE_root.findAll((node) => node.type === type);
const getProps = (type: string) => findAll(type)[0].props;
const getNodeProps = (viroTag: string) =>
  findAll('ViroNode').find((node) => node.props.viroTag === viroTag)!.props;

describe('session', () => {
  test('uses no hosted anchor provider', () => {
    renderView(createProps());

    expect(getProps('ViroARSceneNavigator').provider).toBe('none');
  });

  test('a new navigator waits for the previous one to be torn down', () => {
    renderView(createProps());
    screen.unmount();

    render(<ViroArView {...createProps()} />);
    act(() => jest.advanceTimersByTime(999));
    expect(findAll('ViroARSceneNavigator')).toHaveLength(0);

    act(() => jest.advanceTimersByTime(1));
    expect(findAll('ViroARSceneNavigator')).toHaveLength(1);
  });

  test.each([
    [3, 1, 'normal'],
    [2, 1, 'limited'],
    [2, 2, 'excessiveMotion'],
    [2, 3, 'insufficientFeatures'],
    [1, 1, 'unavailable'],
  ])('reports tracking state %d with reason %d as %s', (state, reason, expected) => {
    const { onTrackingChange } = renderView(createProps());

    getProps('ViroARScene').onTrackingUpdated(state, reason);

    expect(onTrackingChange).toHaveBeenCalledWith(expected);
  });

  test('reports upward planes only', () => {
    const { onPlaneDetected } = renderView(createProps());
    const plane = { anchorId: 'a', type: 'plane', position: [0, -1.4, -2], width: 2, height: 3 };

    getProps('ViroARScene').onAnchorFound({ ...plane, alignment: 'HorizontalDownward' });
    getProps('ViroARScene').onAnchorUpdated({ ...plane, alignment: 'HorizontalUpward' });

    expect(onPlaneDetected.mock.calls).toEqual([[{ id: 'a', y: -1.4, areaM2: 6 }]]);
  });
});

describe('scene', () => {
  test('passes rotations in degrees about Y, and no scale', () => {
    const placement = { offsetX: 2, offsetZ: 3, elevationM: 0.4, headingDeg: 90 };
    renderView(createProps({ plotToSession: { x: 1, y: -1.5, z: -8, yawDeg: 35 }, placement }));

    expect(getNodeProps('plot')).toMatchObject({ position: [1, -1.5, -8], rotation: [0, 35, 0] });
    expect(getNodeProps('house')).toMatchObject({ position: [2, 0.4, 3], rotation: [0, 90, 0] });
    expect(getNodeProps('house').scale).toBeUndefined();
  });

  test("a clockwise twist is a negative rotation about Viro's Y axis", () => {
    const store = createPlacedStore();
    renderView({ ...createProps(), sceneStore: createSceneStore(store) });
    const controller = new GestureController(store, getRayToGround, jest.fn());

    controller.beginTwist();
    act(() => controller.updateTwist(toRadians(30)));

    expect(getNodeProps('house').rotation).toEqual([0, 330, 0]);
  });

  test('moving the house renders neither the navigator, the scene nor the loaded files', () => {
    const { sceneStore } = renderView(createProps());
    renderCounts.clear();

    act(() => sceneStore.setState(({ placement }) => ({ placement: { ...placement, offsetX: 5 } })));

    expect(getNodeProps('house').position[0]).toBe(5);
    for (const name of ['ViroARSceneNavigator', 'ViroARScene', 'Viro3DObject']) {
      expect(renderCounts.get(name)).toBeUndefined();
    }
  });

  test('showing the pool and the markers toggles visibility and inserts no node', () => {
    const { sceneStore } = renderView(createProps());
    const listTypes = () => screen.UNSAFE_root.findAll(() => true).map((node) => node.type);
    const typesBefore = listTypes();

    act(() => sceneStore.setState({ pool: POOL, isPoolOverlapping: true, markers: [{ x: 1, z: 1 }] }));

    expect(getNodeProps('pool')).toMatchObject({ visible: true, rotation: [0, 330, 0] });
    expect(listTypes()).toEqual(typesBefore);
  });

  test('the pool has a depth-only mask that is drawn before its basin', () => {
    renderView(createProps({ pool: POOL }));
    const getOrder = (material: string) =>
      findAll('ViroQuad').find((quad) => quad.props.materials?.[0] === material)!.props.renderingOrder;

    expect(createdMaterials.depthOnly).toMatchObject({ colorWriteMask: ['None'] });
    expect(getOrder('depthOnly')).toBeLessThan(getOrder('liner'));
  });

  test('reports a file that Viro cannot load', () => {
    const { onHouseLoad } = renderView(createProps());

    getProps('Viro3DObject').onLoadEnd();
    getProps('Viro3DObject').onError();

    expect(onHouseLoad).toHaveBeenLastCalledWith('failed');
  });
});

describe('sun', () => {
  test('the light points away from the sun, from a shadow box on the side of the sun', () => {
    renderView(createProps({ sunDirection: getSunDirection({ azimuthDeg: 0, altitudeDeg: 30 }) }));

    const { direction, shadowOrthographicPosition } = getProps('ViroDirectionalLight');
    expect(direction).toEqual([expect.closeTo(0), expect.closeTo(-0.5), expect.closeTo(0.866)]);
    expect(shadowOrthographicPosition[2]).toBeLessThan(-4);
  });

  test('the shadow box and the receiver reach the tip of a long shadow', () => {
    renderView(createProps({ sunDirection: getSunDirection({ azimuthDeg: 270, altitudeDeg: 5 }) }));
    const shadowLengthM = 5 / Math.tan(toRadians(5));

    expect(getProps('ViroDirectionalLight').shadowFarZ).toBeGreaterThan(shadowLengthM + 12);
    expect(
      findAll('ViroQuad').find((quad) => quad.props.arShadowReceiver)!.props.scale[0] / 2,
    ).toBeGreaterThan(shadowLengthM + 6);
  });

  test('there is no direct light below the horizon', () => {
    renderView(createProps({ sunDirection: getSunDirection({ azimuthDeg: 250, altitudeDeg: -3 }) }));

    expect(getProps('ViroDirectionalLight').intensity).toBe(0);
  });

  test('glass casts no shadow', () => {
    renderView(createProps());

    const glass = findAll('Viro3DObject').find((object) => object.props.source.uri === 'file:///glass.glb')!;
    expect(glass.props.shadowCastingBitMask & 1).toBe(0);
  });

  test('the ambient light is brighter inside the house', () => {
    const { sceneStore } = renderView(createProps());
    const outdoorIntensity = getProps('ViroAmbientLight').intensity;

    act(() => sceneStore.setState({ isViewerInside: true }));

    expect(getProps('ViroAmbientLight').intensity).toBeGreaterThan(outdoorIntensity);
  });
});

describe('image target', () => {
  const imageTarget = { uri: 'file:///photo.jpg', widthM: 0.9 };

  test('is registered with its physical width', () => {
    renderView(createProps({ imageTarget }));

    expect(ViroARTrackingTargets.createTargets).toHaveBeenCalledWith({
      [getProps('ViroARImageMarker').target]: {
        source: { uri: imageTarget.uri },
        physicalWidth: 0.9,
        orientation: 'Up',
      },
    });
  });

  test.each([
    [[0, 30, 0], 30],
    [[180, 30, 180], 150],
    [[0, -60, 0], 300],
    [[-180, -60, 180], 240],
  ])('reads the Euler angles %j as a yaw of %d°', (rotation, yawDeg) => {
    const { onImageTargetFound } = renderView(createProps({ imageTarget }));

    getProps('ViroARImageMarker').onAnchorFound({ position: [1, -1.5, 2], rotation });

    expect(onImageTargetFound).toHaveBeenCalledWith(closeTo({ x: 1, y: -1.5, z: 2, yawDeg }));
  });
});

describe('rays', () => {
  test('converts points to physical pixels and starts at the camera', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    navigatorMethods.unproject.mockResolvedValue({ position: [11, -3, -47] });
    const { ref } = renderView(createProps());

    const ray = await ref.current!.getRay({ x: 100, y: 250 });

    expect(navigatorMethods.unproject).toHaveBeenCalledWith([300, 750, 1]);
    expect(ray).toEqual({ origin: { x: 1, y: 2, z: 3 }, direction: { x: 10, y: -5, z: -50 } });
  });

  test('resolves to null when the native callback is lost', async () => {
    navigatorMethods.unproject.mockReturnValue(new Promise(() => {}));
    const { ref } = renderView(createProps());

    const ray = ref.current!.getRay({ x: 1, y: 1 });
    jest.advanceTimersByTime(1000);

    await expect(ray).resolves.toBeNull();
  });

  test('makes no native call while the screen is hidden', async () => {
    const { ref } = renderView({ ...createProps(), isActive: false });

    await expect(ref.current!.getRay({ x: 1, y: 1 })).resolves.toBeNull();
    await expect(ref.current!.takePhoto()).rejects.toThrow('not active');

    expect(navigatorMethods.unproject).not.toHaveBeenCalled();
    expect(navigatorMethods.takeScreenshot).not.toHaveBeenCalled();
  });
});

describe('capture', () => {
  test('a photo skips the camera roll and becomes a file URI in the cache', async () => {
    navigatorMethods.takeScreenshot.mockResolvedValue({
      success: true,
      url: '/app/files/a.png',
      errorCode: -1,
    });
    const { ref } = renderView(createProps());

    await expect(ref.current!.takePhoto()).resolves.toEqual({
      uri: 'file:///cache/a.png',
      mimeType: 'image/png',
    });
    expect(navigatorMethods.takeScreenshot).toHaveBeenCalledWith(expect.any(String), false);
  });

  test('a failed photo rejects with its error code', async () => {
    navigatorMethods.takeScreenshot.mockResolvedValue({ success: false, errorCode: 3 });
    const { ref } = renderView(createProps());

    await expect(ref.current!.takePhoto()).rejects.toThrow('errorCode 3');
  });

  test('a photo is refused during a recording', async () => {
    const { ref } = renderView(createProps());
    ref.current!.startRecording(jest.fn());

    await expect(ref.current!.takePhoto()).rejects.toThrow('Another capture is in progress');
    expect(navigatorMethods.takeScreenshot).not.toHaveBeenCalled();
  });

  test('a recording that fails to start reports the error and allows another', () => {
    navigatorMethods.startVideoRecording.mockImplementationOnce((_name, _saveToRoll, onError) => onError(1));
    const { ref } = renderView(createProps());
    const onError = jest.fn();

    ref.current!.startRecording(onError);
    ref.current!.startRecording(onError);

    expect(onError).toHaveBeenCalledTimes(1);
    expect(navigatorMethods.startVideoRecording).toHaveBeenCalledTimes(2);
  });
});
