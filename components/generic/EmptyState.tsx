import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../stylesheets/spacing';
import {AppText} from './AppText';

interface Props {
  picture: ReactNode;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({picture, message, children}: Props): ReactElement {
  return (
    <View style={styles.empty}>
      {picture}
      <AppText style={styles.message}>{message}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.page,
    padding: space.section,
  },
  message: {textAlign: 'center'},
});
