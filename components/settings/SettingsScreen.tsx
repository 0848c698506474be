import Scale from 'lucide-static/icons/scale.svg';
import Trash from 'lucide-static/icons/trash-2.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {unitSystems} from '../../models/enums';
import type {Settings} from '../../models/settings';
import {version} from '../../package.json';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';
import {changeSettings} from '../../store/workflows';
import {Heading, Title} from '../generic/AppText';
import {ListRow} from '../generic/ListRow';
import {EdgeToEdge, Page, Section} from '../generic/Page';
import {Screen} from '../generic/Screen';
import {Segments} from '../generic/Segments';
import {showSaveFailure} from '../generic/toasts';
import type {ScreenProps} from '../routes';
import {PrivacyStatement} from './PrivacyStatement';
import {SwitchRow} from './SwitchRow';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  function change(changes: Partial<Settings>): void {
    dispatch(changeSettings(changes)).catch(showSaveFailure);
  }

  return (
    <Screen>
      <Page>
        <Title>{t('settings.title')}</Title>
        <Section>
          <Heading>{t('settings.units')}</Heading>
          <Segments
            label={t('settings.units')}
            values={unitSystems}
            nameOf={units => t(`settings.unitNames.${units}`)}
            selected={settings.units}
            onSelect={units => change({units})}
          />
        </Section>
        <SwitchRow
          label={t('settings.location')}
          detail={t('settings.locationDetail')}
          value={settings.defaultLocation}
          onChange={defaultLocation => change({defaultLocation})}
        />
        <Section>
          <Heading>{t('privacy.title')}</Heading>
          <PrivacyStatement />
        </Section>
        <EdgeToEdge>
          <ListRow
            icon={Scale}
            title={t('settings.version', {version})}
            detail={t('settings.licensesDetail')}
            onPress={() => navigation.navigate('Licenses')}
          />
          <ListRow
            icon={Trash}
            iconColor="danger"
            title={t('settings.deleteAll')}
            detail={t('settings.deleteAllDetail')}
            onPress={() => navigation.navigate('DeleteAll')}
          />
        </EdgeToEdge>
      </Page>
    </Screen>
  );
}
