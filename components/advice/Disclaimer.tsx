import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../stylesheets/spacing';
import {AppText} from '../generic/AppText';

export function Disclaimer(): ReactElement {
  const {t} = useTranslation();
  return (
    <AppText
      variant="finePrint"
      color="muted"
      // It is pinned in a footer, where more growth would crowd out the advice.
      maxFontSizeMultiplier={1.5}
      style={styles.line}>
      {t('advice.disclaimer')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Tight enough to be one line on a small phone.
  line: {
    marginHorizontal: -space.medium,
    letterSpacing: -0.1,
    textAlign: 'center',
  },
});
