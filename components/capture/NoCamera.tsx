import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../stylesheets/spacing';
import {AppText, Heading} from '../generic/AppText';
import {Button, ButtonRow} from '../generic/Button';
import {useServices} from '../generic/services';
import type {DraftPhotoSet} from './useDraftPhotos';

interface Props {
  reason: 'denied' | 'unavailable';
  photos: DraftPhotoSet;
}

export function NoCamera({reason, photos}: Props): ReactElement {
  const {t} = useTranslation();
  const {openSystemSettings} = useServices();
  return (
    <View style={styles.explanation}>
      <Heading style={styles.centered}>{t(`capture.${reason}.title`)}</Heading>
      <AppText variant="secondary" color="muted" style={styles.centered}>
        {t(`capture.${reason}.body`)}
      </AppText>
      <ButtonRow>
        {reason === 'denied' && (
          <Button
            fill
            label={t('common.openSettings')}
            onPress={openSystemSettings}
          />
        )}
        <Button
          fill
          kind="secondary"
          label={t('capture.chooseFromLibrary')}
          disabled={!photos.canAdd}
          onPress={photos.pick}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: {gap: space.medium, padding: space.page},
  centered: {textAlign: 'center'},
});
