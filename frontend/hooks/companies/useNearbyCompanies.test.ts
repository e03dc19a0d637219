import { act, renderHook, waitFor } from '@testing-library/react-native';
import { installFakeApi } from '../../dev/fakeApi';
import { createProviders } from '../../testing/renderWithProviders';
import type { ApiSchemas } from '../../types/apiOperations';
import { useNearbyCompanies } from './useNearbyCompanies';

function createPage(companyName: string, adminName: string, nextCursor: string | null) {
  return {
    items: [{ id: companyName, name: companyName, outlineIndex: 0 }],
    outlines: [{ adminName }],
    nextCursor,
  } as ApiSchemas['NearbyCompanyPage'];
}

test("a company of a later page gets its outline from that page's list", async () => {
  installFakeApi().addRoute('get', '/companies/near', ({ query }) =>
    query.cursor === 'page-2'
      ? createPage('Ulmo', 'Pucón', null)
      : createPage('Alerce', 'La Araucanía', 'page-2'),
  );
  const { result } = renderHook(() => useNearbyCompanies({ lat: -39.3, lng: -72 }), {
    wrapper: createProviders(),
  });
  await waitFor(() => expect(result.current.data).toHaveLength(1));

  await act(() => result.current.fetchNextPage());

  await waitFor(() =>
    expect(result.current.data).toMatchObject([
      { name: 'Alerce', outline: { adminName: 'La Araucanía' } },
      { name: 'Ulmo', outline: { adminName: 'Pucón' } },
    ]),
  );
});
