import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

/** One frame around a short list, with a hairline between its children. */
export function ListFrame({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCell key={index} index={index} count={rows.length}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}

/** One row's share of that frame, for a FlashList's `renderItem`. */
export function ListCell(props: { index: number; count: number; children: ReactNode }): ReactNode {
  const top = props.index === 0 ? 'rounded-t-list border-t' : '';
  const bottom = props.index === props.count - 1 ? 'rounded-b-list border-b' : '';
  return (
    <View className={`overflow-hidden border-x border-border bg-surface ${top} ${bottom}`}>
      {props.index > 0 && <View className="h-px bg-divider" />}
      {props.children}
    </View>
  );
}
