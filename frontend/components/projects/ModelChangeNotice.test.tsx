import { screen, waitFor } from '@testing-library/react-native';
import { installFakeApi } from '../../dev/fakeApi';
import { ApiError } from '../../services/ApiError';
import { queryClient } from '../../services/queryClient';
import { createMemoryFiles } from '../../testing/createMemoryFiles';
import { createDownloadableModel } from '../../testing/projectBuilders';
import { renderWithProviders } from '../../testing/renderWithProviders';
import type { ModelDetail } from '../../types/catalog';
import { ModelChangeNotice } from './ModelChangeNotice';

const savedModel = createDownloadableModel(createMemoryFiles(), 'version-1');

function renderNotice(getCurrentModel: () => ModelDetail) {
  installFakeApi().addRoute('get', '/models/{id}', getCurrentModel);
  renderWithProviders(<ModelChangeNotice savedModel={savedModel} />);
}

describe('ModelChangeNotice', () => {
  it('reports a model that left the catalog', async () => {
    renderNotice(() => {
      throw new ApiError(404, { code: 'notFound', message: 'Model not found' });
    });
    expect(await screen.findByText(/^Casa Lenga is no longer in the catalog/)).toBeOnTheScreen();
  });

  it('reports a replaced 3D model', async () => {
    renderNotice(() => createDownloadableModel(createMemoryFiles(), 'version-2'));
    expect(await screen.findByText(/^Bosque Lento has updated/)).toBeOnTheScreen();
  });

  it('reports nothing for a new price', async () => {
    renderNotice(() => ({ ...savedModel, price: savedModel.price + 1 }));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(screen.queryByText(/Casa Lenga/)).toBeNull();
  });
});
