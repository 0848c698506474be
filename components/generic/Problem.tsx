import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {EmergencyNumbers} from './EmergencyNumbers';
import {EmptyHearth} from './EmptyHearth';
import {EmptyState} from './EmptyState';
import {Header} from './Header';

interface Props {
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Stands in for the whole app when it cannot be shown, with a way back and a way to help. */
export function Problem({message, actionLabel, onAction}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingBottom: insets.bottom}]}>
      <Header />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState picture={<EmptyHearth width={150} />} message={message}>
          <Button label={actionLabel} onPress={onAction} />
          <AppText variant="bodyStrong" style={styles.emergency}>
            {t('emergency.inShort')}
          </AppText>
          <EmergencyNumbers />
        </EmptyState>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  screen: {flex: 1, backgroundColor: palette.page},
  emergency: {alignSelf: 'stretch', marginTop: space.section},
  content: {flexGrow: 1},
}));
