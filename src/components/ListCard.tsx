import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCardStyle } from './Card';
import { Divider } from './Divider';

/** A card of rows, with a divider between its direct children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={useCardStyle()}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
