// Replaces @reactvision/react-viro in tests. Each component renders a host element of its own name.
import { Component, type ComponentType, createElement } from 'react';

export const { ViroARTrackingReasonConstants, ViroTrackingStateConstants } = jest.requireActual(
  '@reactvision/react-viro/dist/components/ViroConstants',
);

export const renderCounts = new Map<string, number>();

function createHostComponent(name: string) {
  return function HostComponent(props: object) {
    renderCounts.set(name, (renderCounts.get(name) ?? 0) + 1);
    return createElement(name, props);
  };
}

export const navigatorMethods = {
  unproject: jest.fn(),
  takeScreenshot: jest.fn(),
  startVideoRecording: jest.fn(),
  stopVideoRecording: jest.fn(),
};

const NavigatorHost = createHostComponent('ViroARSceneNavigator');

export class ViroARSceneNavigator extends Component<{ initialScene: { scene: ComponentType } }> {
  arSceneNavigator = navigatorMethods;

  render() {
    return createElement(NavigatorHost, this.props, createElement(this.props.initialScene.scene));
  }
}

export const Viro3DObject = createHostComponent('Viro3DObject');
export const ViroAmbientLight = createHostComponent('ViroAmbientLight');
export const ViroARImageMarker = createHostComponent('ViroARImageMarker');
export const ViroARScene = createHostComponent('ViroARScene');
export const ViroBox = createHostComponent('ViroBox');
export const ViroDirectionalLight = createHostComponent('ViroDirectionalLight');
export const ViroNode = createHostComponent('ViroNode');
export const ViroPolygon = createHostComponent('ViroPolygon');
export const ViroPolyline = createHostComponent('ViroPolyline');
export const ViroQuad = createHostComponent('ViroQuad');

export const ViroMaterials = { createMaterials: jest.fn() };
export const ViroARTrackingTargets = { createTargets: jest.fn(), deleteTarget: jest.fn() };
export const isARSupportedOnDevice = jest.fn();
