import { fireEvent, screen } from '@testing-library/react-native';
import { ALTITUDE_COUNT, AZIMUTH_COUNT, type HouseShade } from '../../../backend/src/rules/houseShade';
import { httpClient } from '../../services/apiClient';
import { createMemoryFiles } from '../../testing/createMemoryFiles';
import { createDownloadableModel, EMPTY_SHADE } from '../../testing/projectBuilders';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { SunHoursView } from './SunHoursView';
import type { SunStudy, SunView } from './sunStudy';

/** The terrace sees only the 100° of sky around the direction that the front faces. */
const SHADE: HouseShade = {
  ...EMPTY_SHADE,
  terraceSky: Array.from({ length: AZIMUTH_COUNT }, (_, index) =>
    Array(ALTITUDE_COUNT).fill(Math.abs(index - AZIMUTH_COUNT / 2) <= 25 ? 100 : 0),
  ),
};
const STUDY: SunStudy = {
  location: { lat: -38.7, lng: -72.6, timeZone: 'America/Santiago' },
  time: { date: '2026-06-21', minuteOfDay: 720 },
  placement: { offsetX: 0, offsetZ: 0, elevationM: 0, headingDeg: 180 },
  pool: { lengthM: 8, widthM: 4, depthM: 1.5, offsetX: 12, offsetZ: 0, rotationDeg: 0 },
};

afterEach(() => jest.restoreAllMocks());

function serveShade(shade: HouseShade) {
  return jest.spyOn(httpClient, 'get').mockResolvedValue({ data: JSON.stringify(shade) });
}

function renderView(view: SunView) {
  const handlers = { onTimeChange: jest.fn(), onHeadingChange: jest.fn() };
  const { version } = createDownloadableModel(createMemoryFiles());
  renderWithProviders(<SunHoursView view={view} version={version} study={STUDY} {...handlers} />);
  return handlers;
}

it.each<SunView>(['day', 'year', 'orientation'])(
  'the %s view says that a home has no terrace',
  async (view) => {
    serveShade(EMPTY_SHADE);
    renderView(view);
    expect(await screen.findByText(/This home has no terrace/)).toBeTruthy();
  },
);

it('each month states its hours for a screen reader', async () => {
  serveShade(SHADE);
  renderView('year');
  expect(await screen.findByRole('radio', { name: /^June: Terrace 0\sh, Pool 9\sh \d+\smin$/ })).toBeTruthy();
});

it('pressing a month selects its date', async () => {
  serveShade(SHADE);
  const { onTimeChange } = renderView('year');
  fireEvent.press(await screen.findByRole('radio', { name: /^March/ }));
  expect(onTimeChange).toHaveBeenCalledWith({ date: '2026-03-21', minuteOfDay: 720 });
});

it('the most winter sun is to the north in the southern hemisphere', async () => {
  serveShade(SHADE);
  const { onHeadingChange } = renderView('orientation');
  fireEvent.press(await screen.findByRole('button', { name: 'Most winter sun' }));
  expect(onHeadingChange).toHaveBeenCalledWith(0);
});

it('a failed load can be retried', async () => {
  serveShade(SHADE).mockRejectedValueOnce(new Error('offline'));
  renderView('day');
  fireEvent.press(await screen.findByRole('button', { name: /retry|try again/i }));
  expect(await screen.findByText('Terrace: no direct sun')).toBeTruthy();
});
