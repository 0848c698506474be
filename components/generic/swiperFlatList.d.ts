// The library ships TypeScript source that fails a strict check, so tsconfig points its types here.
import type {ReactElement} from 'react';
import type {FlatListProps} from 'react-native';

export function SwiperFlatList<Item>(
  props: FlatListProps<Item> & {index?: number},
): ReactElement;
