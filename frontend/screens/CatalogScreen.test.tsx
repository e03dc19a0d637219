import { fireEvent, screen } from '@testing-library/react-native';
import { installFakeApi } from '../dev/fakeApi';
import { ApiError } from '../services/ApiError';
import { createModelPage, createModelSummary } from '../testing/catalogBuilders';
import { renderAsScreen } from '../testing/renderAsScreen';
import { CatalogScreen } from './CatalogScreen';

describe('CatalogScreen', () => {
  it('shows a price with its date', async () => {
    installFakeApi().addRoute('get', '/models', () =>
      createModelPage([createModelSummary({ priceDate: '2026-06-01' })]),
    );
    renderAsScreen(CatalogScreen);
    expect(await screen.findByText('Reference price as of Jun 1, 2026')).toBeOnTheScreen();
  });

  it('marks a result count at which the server stopped counting', async () => {
    const page = { ...createModelPage([createModelSummary()]), resultCount: 1000, isResultCountCapped: true };
    installFakeApi().addRoute('get', '/models', () => page);
    renderAsScreen(CatalogScreen);
    expect(await screen.findByText('1,000+ homes')).toBeOnTheScreen();
  });

  it('does not blame filters for a catalog that has no models', async () => {
    installFakeApi().addRoute('get', '/models', () => createModelPage([]));
    renderAsScreen(CatalogScreen);
    expect(await screen.findByText('No homes yet')).toBeOnTheScreen();
  });

  it("shows translated text in place of the server's error message", async () => {
    installFakeApi().addRoute('get', '/models', () => {
      throw new ApiError(500, { code: 'unlisted', message: 'relation does not exist' });
    });
    renderAsScreen(CatalogScreen);
    expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  it('loads the models on Retry', async () => {
    const api = installFakeApi();
    renderAsScreen(CatalogScreen);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.addRoute('get', '/models', () => createModelPage([createModelSummary({ name: 'Casa Lenga' })]));
    fireEvent.press(retryButton);
    expect(await screen.findByText('Casa Lenga')).toBeOnTheScreen();
  });
});
