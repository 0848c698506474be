import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../../stylesheets/theme';
import {Button} from './Button';
import {EmptyHearth} from './EmptyHearth';
import {EmptyState} from './EmptyState';
import {Header} from './Header';

interface Props {
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Stands in for the whole app when it cannot be shown, with one way back. */
export function Problem({message, actionLabel, onAction}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingBottom: insets.bottom}]}>
      <Header />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState picture={<EmptyHearth width={150} />} message={message}>
          <Button label={actionLabel} onPress={onAction} />
        </EmptyState>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  screen: {flex: 1, backgroundColor: palette.page},
  content: {flexGrow: 1},
}));
