import Pencil from 'lucide-static/icons/pencil.svg';
import Trash from 'lucide-static/icons/trash-2.svg';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LoggedFire} from '../../models/logEntry';
import {hasBurnAdvice} from '../../playbook';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectFire} from '../../store/selectors';
import {deleteEntry} from '../../store/workflows';
import {Disclaimer} from '../advice/Disclaimer';
import {HighFlags} from '../advice/HighFlags';
import {Button, ButtonRow} from '../generic/Button';
import {ConfirmSheet} from '../generic/ConfirmSheet';
import {Gone} from '../generic/Gone';
import {IconButton} from '../generic/IconButton';
import {Page} from '../generic/Page';
import {PhotoPager} from '../generic/PhotoPager';
import {ReuseButton} from '../generic/ReuseButton';
import {Screen} from '../generic/Screen';
import {showSaveFailure, showToast} from '../generic/toasts';
import type {ScreenProps} from '../routes';
import {EntryFacts} from './EntryFacts';
import {EntryHeading} from './EntryHeading';
import {SavedAnalysis} from './SavedAnalysis';

export function EntryScreen({
  navigation,
  route,
}: ScreenProps<'Entry'>): ReactElement {
  const {entryId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const stored = useAppSelector(state => selectFire(state, entryId));
  const [confirming, setConfirming] = useState(false);
  // A deleted fire stays on the page while the page slides away.
  const [deleted, setDeleted] = useState<LoggedFire>();
  const fire = stored ?? deleted;

  if (!fire) {
    return <Gone />;
  }
  const {entry, analysis} = fire;

  async function remove(): Promise<void> {
    setDeleted(fire);
    try {
      await dispatch(deleteEntry(entryId));
      showToast('success', t('entry.deleted'));
      navigation.popToTop();
    } catch (error) {
      showSaveFailure(error);
    }
  }

  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label={t('entry.edit')}
        onPress={() =>
          navigation.navigate('EntryForm', {analysisId: analysis.id})
        }
      />
      <IconButton
        icon={Trash}
        label={t('entry.delete')}
        onPress={() => setConfirming(true)}
      />
    </>
  );
  const footer = (
    <>
      <Disclaimer />
      <ButtonRow>
        <Button
          fill
          kind="secondary"
          label={t('compare.action')}
          onPress={() => navigation.navigate('CompareWith', {entryId})}
        />
        {hasBurnAdvice(analysis) && <ReuseButton analysis={analysis} />}
      </ButtonRow>
    </>
  );
  const top = (
    <>
      <HighFlags flags={analysis.safetyFlags} />
      <PhotoPager photoUris={entry.photoUris} />
    </>
  );

  return (
    <Screen actions={actions} footer={footer}>
      <Page top={top}>
        <EntryHeading entry={entry} />
        <EntryFacts fire={fire} />
        <SavedAnalysis analysis={analysis} />
      </Page>
      {confirming && (
        <ConfirmSheet
          title={t('entry.deleteTitle')}
          message={t('entry.deleteMessage')}
          confirmLabel={t('entry.confirmDelete')}
          cancelLabel={t('common.cancel')}
          onConfirm={remove}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
