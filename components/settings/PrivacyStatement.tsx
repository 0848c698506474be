import Camera from 'lucide-static/icons/camera.svg';
import CloudOff from 'lucide-static/icons/cloud-off.svg';
import Smartphone from 'lucide-static/icons/smartphone.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../generic/AppText';
import {Notice} from '../generic/Notice';

const promises = [
  {topic: 'photos', icon: Camera},
  {topic: 'log', icon: Smartphone},
  {topic: 'backup', icon: CloudOff},
] as const;

export function PrivacyStatement(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {promises.map(({topic, icon}) => (
        <Notice key={topic} tone="plain" icon={icon}>
          <AppText variant="secondaryStrong">
            {t(`privacy.${topic}.promise`)}
          </AppText>{' '}
          {t(`privacy.${topic}.detail`)}
        </Notice>
      ))}
    </>
  );
}
