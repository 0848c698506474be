import TriangleAlert from 'lucide-static/icons/triangle-alert.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store/hooks';
import {selectUnreadableCount} from '../../store/selectors';
import {Notice} from '../generic/Notice';

export function UnreadableNotice(): ReactElement | null {
  const {t} = useTranslation();
  const number = useAppSelector(selectUnreadableCount);
  if (number === 0) {
    return null;
  }
  return (
    <Notice tone="caution" icon={TriangleAlert}>
      {number === 1
        ? t('log.unreadableOne')
        : t('log.unreadableMany', {number})}
    </Notice>
  );
}
