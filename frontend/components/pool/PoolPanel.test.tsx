import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { getRectangleCorners, type Pool } from '../../../backend/src/rules/pool';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { PoolPanel } from './PoolPanel';

const FOOTPRINT = getRectangleCorners(12, 10);
const HOUSE = { offsetX: 0, offsetZ: 0, headingDeg: 40 };

function StatefulPanel() {
  const [pool, setPool] = useState<Pool | null>(null);
  return <PoolPanel pool={pool} footprintPolygon={FOOTPRINT} house={HOUSE} onPoolChange={setPool} />;
}

function pressButton(name: string, pressCount: number) {
  for (let index = 0; index < pressCount; index++) fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  renderWithProviders(<StatefulPanel />);
  fireEvent.press(screen.getByRole('radio', { name: /^4 × 8/ }));
});

it('shows the volume and the distance to the house', () => {
  expect(screen.getByText('48 m³ of water · 4 m from the house')).toBeVisible();
});

it('gives the reason when the pool is moved onto the house', () => {
  pressButton('Move pool back', 9);
  expect(screen.getByText(/overlaps the house/)).toBeVisible();
});

it('stops a custom depth at its limit', () => {
  fireEvent.press(screen.getByRole('radio', { name: /^Depth/ }));
  pressButton('Depth: increase', 12);
  expect(screen.getByRole('radio', { name: /^Depth\s2\.5\sm/ })).toBeVisible();
});
