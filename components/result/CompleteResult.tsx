import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CompleteAnalysis} from '../../models/analysis';
import type {Mode} from '../../models/enums';
import {clearEmergencies} from '../../playbook';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectEntryOf} from '../../store/selectors';
import {
  correctSetup,
  setAnswers,
  startDiagnosisFrom,
} from '../../store/workflows';
import {AdviceBody} from '../advice/AdviceBody';
import {Disclaimer} from '../advice/Disclaimer';
import {LesserFlags} from '../advice/FlagNotice';
import {HighFlags} from '../advice/HighFlags';
import {SetupSheet} from '../advice/SetupSheet';
import {Button, ButtonRow} from '../generic/Button';
import {Page} from '../generic/Page';
import {PhotoPager} from '../generic/PhotoPager';
import {Screen} from '../generic/Screen';
import {SetupCheck} from './SetupCheck';
import {SetupHeading} from './SetupHeading';

interface Props {
  analysis: CompleteAnalysis;
  onCapture: (mode: Mode) => void;
}

export function CompleteResult({analysis, onCapture}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const entry = useAppSelector(state => selectEntryOf(state, analysis.id));
  const [choosing, setChoosing] = useState(false);
  const chooseSetup = (): void => setChoosing(true);
  const flags = analysis.safetyFlags;
  const hasFlags = flags.length > 0;
  // In an emergency nothing stands between the red banner and its steps.
  const isEmergency = clearEmergencies(flags).length > 0;

  function diagnoseAgain(): void {
    dispatch(startDiagnosisFrom(analysis.id));
    onCapture('diagnose');
  }

  function openLog(): void {
    if (entry) {
      navigation.navigate('Entry', {entryId: entry.id});
    } else {
      navigation.navigate('EntryForm', {analysisId: analysis.id});
    }
  }

  const advice = (
    <AdviceBody
      analysis={analysis}
      onAnswers={answers => dispatch(setAnswers(analysis.id, answers))}
    />
  );
  const footer = (
    <>
      <Disclaimer />
      <ButtonRow>
        <Button
          fill
          kind="secondary"
          label={t('result.diagnoseAgain')}
          onPress={diagnoseAgain}
        />
        <Button
          fill
          label={t(entry ? 'result.openEntry' : 'result.save')}
          onPress={openLog}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen footer={footer}>
      <Page
        // A corrected setup brings new advice, to be read from the top.
        key={analysis.userOverrideSetup}
        top={
          hasFlags ? (
            <HighFlags flags={flags} />
          ) : (
            <PhotoPager photoUris={analysis.photoUris} />
          )
        }>
        {isEmergency && advice}
        <LesserFlags flags={flags} />
        <SetupHeading
          analysis={analysis}
          withThumbnail={hasFlags && analysis.photoUris.length > 0}
          onChange={entry ? undefined : chooseSetup}
        />
        {!entry && (
          <SetupCheck
            analysis={analysis}
            onChoose={chooseSetup}
            onRetake={() => onCapture(analysis.mode)}
          />
        )}
        {!isEmergency && advice}
      </Page>
      {choosing && (
        <SetupSheet
          selected={analysis.setupType}
          onChoose={setup => dispatch(correctSetup(analysis.id, setup))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
