import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

type ListCellProps = ComponentProps<typeof View> & { index: number };

/**
 * The `CellRendererComponent` of a FlashList whose data can shrink. A layout event can arrive after
 * its row has gone, and FlashList then throws: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactElement {
  const mountedIndex = useRef<number | null>(null);
  useLayoutEffect(() => {
    mountedIndex.current = index;
    return () => {
      mountedIndex.current = null;
    };
  }, [index]);

  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (mountedIndex.current === index) onLayout?.(event);
      }}
    />
  );
}
