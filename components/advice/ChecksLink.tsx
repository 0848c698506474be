import {useNavigation} from '@react-navigation/native';
import ListChecks from 'lucide-static/icons/list-checks.svg';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkButton} from '../generic/LinkButton';
import {SetupSheet} from './SetupSheet';

/** The way to first aid and the questions when no analysis can be had. */
export function ChecksLink(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <LinkButton
        icon={ListChecks}
        label={t('checks.link')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <SetupSheet
          onChoose={setup => navigation.navigate('Checks', {setup})}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
