import {StackActions, useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-static/icons/book-open.svg';
import WifiOff from 'lucide-static/icons/wifi-off.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Mode} from '../../models/enums';
import {space, TOUCH_TARGET} from '../../stylesheets/spacing';
import {ChecksLink} from '../advice/ChecksLink';
import {AppText, Label} from '../generic/AppText';
import {LinkButton} from '../generic/LinkButton';
import {Notice} from '../generic/Notice';
import {useIsOnline} from '../generic/services';
import {Touchable} from '../generic/Touchable';

/** Under Analyze: where it sends the photos, or why it cannot. */
export function SendingNotice({mode}: {mode: Mode}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (isOnline) {
    return (
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Privacy')}
        style={styles.consent}>
        <AppText variant="caption" color="muted" style={styles.centered}>
          {t('capture.consent')} <Label>{t('privacy.title')}</Label>
        </AppText>
      </Touchable>
    );
  }
  const guidesLink = (
    <LinkButton
      icon={BookOpen}
      label={t('common.openGuides')}
      onPress={() =>
        navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Guides'}))
      }
    />
  );
  return (
    <View style={styles.offline}>
      <Notice
        tone="plain"
        icon={WifiOff}
        links={mode === 'diagnose' ? <ChecksLink /> : guidesLink}>
        {t('capture.offline')}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  consent: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.small,
  },
  centered: {textAlign: 'center'},
  offline: {paddingHorizontal: space.page, paddingVertical: space.small},
});
