import CircleAlert from 'lucide-static/icons/circle-alert.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CompleteAnalysis} from '../../models/analysis';
import type {KnownSetup} from '../../models/enums';
import {needsSetupConfirmation} from '../../playbook';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectCorrection} from '../../store/selectors';
import {cancelAnalysis, correctSetup} from '../../store/workflows';
import {AppText} from '../generic/AppText';
import {Button, ButtonRow} from '../generic/Button';
import {LinkButton} from '../generic/LinkButton';
import {Notice} from '../generic/Notice';
import {Panel} from '../generic/Panel';
import {ProgressBar} from './ProgressBar';

interface Props {
  analysis: CompleteAnalysis;
  onChoose: () => void;
  onRetake: () => void;
}

/** Asks the user to confirm a doubtful setup, and shows how a correction is going. */
export function SetupCheck({
  analysis,
  onChoose,
  onRetake,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {id, setupType} = analysis;
  const correction = useAppSelector(state => selectCorrection(state, id));
  const confirm = (setup: KnownSetup): Promise<void> =>
    dispatch(correctSetup(id, setup));
  const cancel = (): void => dispatch(cancelAnalysis(id));

  if (correction?.status === 'pending') {
    return (
      <Panel>
        <AppText variant="bodyStrong">
          {t('result.correcting', {
            setup: t(`names.setup.${correction.setup}`),
          })}
        </AppText>
        <ProgressBar />
        <Button kind="secondary" label={t('common.cancel')} onPress={cancel} />
      </Panel>
    );
  }
  if (correction?.errorCode) {
    return (
      <Notice
        tone="caution"
        icon={CircleAlert}
        links={
          <>
            <LinkButton
              color="caution"
              label={t('common.retry')}
              onPress={() => confirm(correction.setup)}
            />
            <LinkButton
              color="caution"
              label={t('common.cancel')}
              onPress={cancel}
            />
          </>
        }>
        {t('result.correctionFailed')}{' '}
        {t(`failures.analysis.${correction.errorCode}`)}
      </Notice>
    );
  }
  if (!needsSetupConfirmation(analysis)) {
    return null;
  }
  return (
    <Panel>
      <AppText variant="bodyStrong">{t('result.notSure')}</AppText>
      <ButtonRow>
        {setupType === 'unknown' ? (
          <Button
            fill
            kind="secondary"
            label={t('result.retake')}
            onPress={onRetake}
          />
        ) : (
          <Button
            fill
            kind="secondary"
            label={t('result.confirmSetup')}
            onPress={() => confirm(setupType)}
          />
        )}
        <Button
          fill
          kind="secondary"
          label={t('result.chooseSetup')}
          onPress={onChoose}
        />
      </ButtonRow>
    </Panel>
  );
}
