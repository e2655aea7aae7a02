import { act, renderHook } from '@testing-library/react-native';

import { usePagedData } from '../usePagedData';

const PAGE_SIZE = 2;

/** Returns a source of `items` that delivers when `deliver` is called. */
function createSource(items) {
  let sendItems;
  return {
    watchItems: (maxCount) => (onData) => {
      sendItems = () => onData(items.slice(0, maxCount));
      return () => {};
    },
    deliver: () => act(() => sendItems()),
  };
}

function renderSecondPageRequest(source) {
  const view = renderHook((watchItems) => usePagedData(watchItems, PAGE_SIZE), {
    initialProps: source.watchItems,
  });
  source.deliver();
  act(() => view.result.current.data.loadMore());
  return view;
}

describe('usePagedData', () => {
  it('keeps the loaded items while the next page loads', () => {
    const { result } = renderSecondPageRequest(createSource([1, 2, 3]));

    expect(result.current.data.items).toEqual([1, 2]);
  });

  it('reports no further page once a page is not full', () => {
    const source = createSource([1, 2, 3]);
    const { result } = renderSecondPageRequest(source);

    source.deliver();

    expect(result.current.data).toMatchObject({ items: [1, 2, 3], hasMore: false });
  });

  it('starts from one page when the source changes', () => {
    const { result, rerender } = renderSecondPageRequest(createSource([1, 2, 3]));
    const nextSource = createSource([4, 5, 6]);

    rerender(nextSource.watchItems);
    nextSource.deliver();

    expect(result.current.data.items).toEqual([4, 5]);
  });
});
