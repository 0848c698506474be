import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyHearth} from './EmptyHearth';
import {EmptyState} from './EmptyState';
import {Screen} from './Screen';

/** For a screen whose record was deleted while it waited in the stack. */
export function Gone(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyState
        picture={<EmptyHearth width={150} />}
        message={t('common.gone')}
      />
    </Screen>
  );
}
