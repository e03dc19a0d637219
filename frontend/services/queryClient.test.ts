import { dehydrate, QueryClient } from '@tanstack/react-query';
import { serializeNewestQueries } from './queryClient';

describe('serializeNewestQueries', () => {
  it('drops the oldest queries past maxLength', () => {
    const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    for (const updatedAt of [1, 3, 2]) client.setQueryData([updatedAt], 'x'.repeat(10_000), { updatedAt });

    const serialized = serializeNewestQueries(
      { timestamp: 0, buster: '', clientState: dehydrate(client) },
      25_000,
    );

    expect(JSON.parse(serialized).clientState.queries).toMatchObject([{ queryKey: [3] }, { queryKey: [2] }]);
  });
});
