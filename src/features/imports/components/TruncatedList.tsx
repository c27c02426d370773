import { FlashList } from '@shopify/flash-list';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { Button, Divider, RowGroup, Section, Sheet, Stack } from '@/components/ui';
import { useTheme } from '@/theme/use-theme';
import { formatNumber } from '@/utils/format';

interface Props<Item> {
  caption: string;
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
}

const VISIBLE_ROW_COUNT = 4;

/** A section with the first rows of `items` and a button that opens all of them in a sheet. Renders nothing when empty. */
export function TruncatedList<Item>({ caption, items, renderRow }: Props<Item>): ReactNode {
  const { sizes } = useTheme();
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (items.length === 0) return null;
  return (
    <Section caption={caption}>
      <RowGroup>
        {items.slice(0, VISIBLE_ROW_COUNT).map((item, index) => (
          <Fragment key={index}>{renderRow(item)}</Fragment>
        ))}
        {items.length > VISIBLE_ROW_COUNT && (
          <Button
            label={`Show all ${formatNumber(items.length)}`}
            variant="link"
            onPress={() => setSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <Sheet tall scroll={false} title={caption} onClose={() => setSheetOpen(false)}>
          <Stack grow style={{ marginHorizontal: -sizes.cardPadding }}>
            <FlashList
              tabIndex={0}
              data={items}
              renderItem={({ item }) => renderRow(item)}
              ItemSeparatorComponent={RowSeparator}
            />
          </Stack>
        </Sheet>
      )}
    </Section>
  );
}

function RowSeparator(): ReactNode {
  return <Divider inset={useTheme().sizes.cardPadding} />;
}
