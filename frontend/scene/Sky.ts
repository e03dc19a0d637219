import { BackSide, BoxGeometry, Color, Mesh, ShaderMaterial, Vector3 } from 'three';
import type { Vector3 as Direction } from '../geometry/types';
import type { Daylight } from './daylight';
import { RENDER_ORDER } from './groundDecal';

// The box ignores the camera's position and is projected onto the far plane.
const VERTEX_SHADER = `
  varying vec3 vDirection;
  void main() {
    vDirection = position;
    vec4 projected = projectionMatrix * vec4(mat3(viewMatrix) * position, 1.0);
    gl_Position = vec4(projected.xy, projected.w * 0.99999, projected.w);
  }`;

const FRAGMENT_SHADER = `
  uniform vec3 zenithColor, horizonColor, sunColor, sunDirection;
  varying vec3 vDirection;
  void main() {
    vec3 direction = normalize(vDirection);
    float height = max(direction.y, 0.0);
    vec3 color = mix(zenithColor, horizonColor, pow(1.0 - height, 5.0));
    float alignment = max(dot(direction, sunDirection), 0.0);
    float glow = 0.22 * pow(alignment, 12.0) + 0.5 * pow(alignment, 300.0);
    float disc = smoothstep(0.9996, 0.9998, alignment);
    color += (sunColor * glow + disc) * smoothstep(0.0, 0.03, height);
    gl_FragColor = vec4(color, 1.0);
    #include <colorspace_fragment>
  }`;

export class Sky {
  private readonly uniforms = {
    zenithColor: { value: new Color() },
    horizonColor: { value: new Color() },
    sunColor: { value: new Color() },
    sunDirection: { value: new Vector3() },
  };

  readonly object = new Mesh(
    new BoxGeometry(),
    new ShaderMaterial({
      uniforms: this.uniforms,
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      side: BackSide,
      depthWrite: false,
    }),
  );

  constructor() {
    this.object.frustumCulled = false;
    this.object.renderOrder = RENDER_ORDER.sky;
  }

  setDaylight(daylight: Daylight, sunDirection: Direction): void {
    this.uniforms.zenithColor.value.copy(daylight.zenithColor);
    this.uniforms.horizonColor.value.copy(daylight.horizonColor);
    this.uniforms.sunColor.value.copy(daylight.sunColor);
    this.uniforms.sunDirection.value.copy(sunDirection);
  }
}
