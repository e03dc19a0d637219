import { useEffect, useRef, useState } from 'react';

/**
 * Maps one item per animation frame, and publishes the results after each full pass; undefined until the first.
 * A pass finishes even if `items` or `mapItem` changes meanwhile, so results keep arriving during a drag.
 * Both arguments must be memoized.
 */
export function useIncrementalMap<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Result[] | undefined {
  const [published, setPublished] = useState<Result[]>();
  const latestRef = useRef({ items, mapItem });
  const frameIdRef = useRef<number | null>(null);

  useEffect(() => {
    latestRef.current = { items, mapItem };

    function runStep(input: typeof latestRef.current, results: Result[]): void {
      frameIdRef.current = requestAnimationFrame(() => {
        if (results.length < input.items.length) {
          runStep(input, [...results, input.mapItem(input.items[results.length])]);
          return;
        }
        setPublished(results);
        frameIdRef.current = null;
        if (latestRef.current !== input) runStep(latestRef.current, []);
      });
    }

    if (frameIdRef.current === null) runStep(latestRef.current, []);
  }, [items, mapItem]);

  useEffect(
    () => () => {
      if (frameIdRef.current !== null) cancelAnimationFrame(frameIdRef.current);
      frameIdRef.current = null;
    },
    [],
  );
  return published;
}
