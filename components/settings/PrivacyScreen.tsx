import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Title} from '../generic/AppText';
import {Page} from '../generic/Page';
import {Screen} from '../generic/Screen';
import {PrivacyStatement} from './PrivacyStatement';

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <Page>
        <Title>{t('privacy.title')}</Title>
        <PrivacyStatement />
      </Page>
    </Screen>
  );
}
