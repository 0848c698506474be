import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Draft} from '../../models/analysis';
import {useAppDispatch} from '../../store/hooks';
import {submitAnalysis} from '../../store/workflows';
import {ChecksLink} from '../advice/ChecksLink';
import {AppText, Title} from '../generic/AppText';
import {Button, ButtonRow} from '../generic/Button';
import {useIsOnline} from '../generic/services';
import {useAnnouncement} from '../generic/useAnnouncement';
import {DraftPage} from './DraftPage';

interface Props {
  draft: Draft;
  onEdit: () => void;
}

export function FailedResult({draft, onEdit}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const reason = t(`failures.analysis.${draft.errorCode ?? 'interrupted'}`);
  useAnnouncement(reason);
  return (
    <DraftPage
      draft={draft}
      buttons={
        <ButtonRow>
          <Button
            fill
            kind="secondary"
            label={t('result.editPhotos')}
            onPress={onEdit}
          />
          <Button
            fill
            label={t('common.retry')}
            disabled={!isOnline}
            onPress={() => dispatch(submitAnalysis(draft.id))}
          />
        </ButtonRow>
      }>
      <Title>{t('result.failed')}</Title>
      <View>
        <AppText>{reason}</AppText>
        <AppText variant="secondary" color="muted">
          {t('result.photosKept')}
          {!isOnline && ` ${t('capture.offline')}`}
        </AppText>
        {draft.mode === 'diagnose' && <ChecksLink />}
      </View>
    </DraftPage>
  );
}
