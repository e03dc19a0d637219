import type { InfiniteData } from '@tanstack/react-query';
import type { Quote } from '../../types/account';
import type { ApiSchemas } from '../../types/apiOperations';
import { getAccountQueryKey } from '../account/accountData';
import { queryClient } from '../queryClient';

export type QuotePages = InfiniteData<ApiSchemas['QuotePage'], string | undefined>;

export function getQuoteListKey(accountId: string | undefined): readonly unknown[] {
  return [...getAccountQueryKey(accountId), 'quotes'];
}

export function refreshQuoteList(accountId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getQuoteListKey(accountId) });
}

/** Keeps a delivered request visible between the removal of its job and the next fetch. */
export function addQuoteToList(accountId: string, quote: Quote): void {
  queryClient.setQueryData<QuotePages>(getQuoteListKey(accountId), (list) => {
    if (!list) return { pages: [{ items: [quote], nextCursor: null }], pageParams: [undefined] };
    if (list.pages.some(({ items }) => items.some(({ id }) => id === quote.id))) return list;
    const [firstPage, ...otherPages] = list.pages;
    return { ...list, pages: [{ ...firstPage, items: [quote, ...firstPage.items] }, ...otherPages] };
  });
  void refreshQuoteList(accountId);
}
