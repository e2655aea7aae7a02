import { useMemo, useState } from 'react';

import type { LiveSource } from '../lib/liveSources';
import { type LiveData, useLiveData } from './useLiveData';

export interface PagedItems<Item> {
  items: Item[];
  /** Whether `items` fills its limit, so that more may exist. */
  hasMore: boolean;
  loadMore: () => void;
}

type PagedSource<Item> = (maxCount: number) => LiveSource<Item[]>;

interface Extension<Item> {
  watchItems: PagedSource<Item>;
  maxCount: number;
  /** Shown until the longer query has delivered. */
  previousItems: Item[];
}

/** Follows the first `pageSize` results of `watchItems`, which the caller memoises, then more. */
export function usePagedData<Item>(
  watchItems: PagedSource<Item>,
  pageSize: number,
): LiveData<PagedItems<Item>> {
  const [latestExtension, setExtension] = useState<Extension<Item> | null>(null);
  const extension = latestExtension?.watchItems === watchItems ? latestExtension : null;
  const maxCount = extension?.maxCount ?? pageSize;
  const liveItems = useLiveData(useMemo(() => watchItems(maxCount), [watchItems, maxCount]));

  const items = liveItems.data ?? extension?.previousItems;
  if (liveItems.status === 'error') return liveItems;
  if (!items) return { status: 'loading' };

  const hasMore = items.length >= maxCount;
  const loadMore = (): void => {
    if (hasMore) setExtension({ watchItems, maxCount: maxCount + pageSize, previousItems: items });
  };
  return { status: 'ready', data: { items, hasMore, loadMore } };
}
