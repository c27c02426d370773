import { useState, type ReactNode } from 'react';
import { Button, RowGroup } from '@/components/ui';

interface Props<Item> {
  items: readonly Item[];
  /** Must return an element with a `key`. */
  renderRow: (item: Item) => ReactNode;
  /** A final row that is always visible, such as a total. */
  footer?: ReactNode;
}

const INITIAL_COUNT = 6;
const PAGE_SIZE = 30;

/** A row group that renders `INITIAL_COUNT` rows, and up to `PAGE_SIZE` more on each request. */
export function PagedRows<Item>({ items, renderRow, footer }: Props<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const nextCount = Math.min(PAGE_SIZE, items.length - visibleCount);
  return (
    <RowGroup>
      {items.slice(0, visibleCount).map(renderRow)}
      {nextCount > 0 && (
        <Button
          label={`Show ${nextCount} more`}
          icon="chevron-down"
          variant="link"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {footer}
    </RowGroup>
  );
}
