import Lock from 'lucide-static/icons/lock.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Draft} from '../../models/analysis';
import {useAppDispatch} from '../../store/hooks';
import {cancelAnalysis} from '../../store/workflows';
import {AppText, Title} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Icon} from '../generic/Icon';
import {DraftPage} from './DraftPage';
import {ProgressBar} from './ProgressBar';

interface Props {
  draft: Draft;
  onEdit: () => void;
}

export function PendingResult({draft, onEdit}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  function cancel(): void {
    dispatch(cancelAnalysis(draft.id));
    onEdit();
  }

  return (
    <DraftPage
      draft={draft}
      buttons={
        <Button kind="secondary" label={t('common.cancel')} onPress={cancel} />
      }>
      <Title>{t(`result.pending.${draft.mode}`)}</Title>
      <ProgressBar />
      <View style={styles.privacy}>
        <Icon shape={Lock} color="muted" size={14} />
        <AppText variant="caption" color="muted" style={styles.words}>
          {t('result.sentOnly')}
        </AppText>
      </View>
    </DraftPage>
  );
}

const styles = StyleSheet.create({
  privacy: {flexDirection: 'row', alignItems: 'center', gap: 6},
  words: {flex: 1},
});
