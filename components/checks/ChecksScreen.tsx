import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Answers} from '../../models/analysis';
import type {Problem} from '../../playbook';
import {useAppSelector} from '../../store/hooks';
import {selectDraft} from '../../store/selectors';
import {Disclaimer} from '../advice/Disclaimer';
import {EmergencyButton} from '../advice/EmergencyButton';
import {FirstAid} from '../advice/FirstAid';
import {NarrowDown} from '../advice/NarrowDown';
import {AppText, Title} from '../generic/AppText';
import {Page} from '../generic/Page';
import {Screen} from '../generic/Screen';
import {Spread} from '../generic/Spread';
import type {ScreenProps} from '../routes';

/** First aid and the questions for the symptoms picked in Capture, with no analysis. */
export function ChecksScreen({route}: ScreenProps<'Checks'>): ReactElement {
  const {setup} = route.params;
  const {t} = useTranslation();
  const draft = useAppSelector(state => selectDraft(state, 'diagnose'));
  const [answers, setAnswers] = useState<Answers>({});
  const problem: Problem = {
    setupType: setup,
    symptoms: draft?.symptoms ?? [],
    userFuels: draft?.userFuels ?? [],
    detectedFuels: [],
  };
  return (
    <Screen footer={<Disclaimer />}>
      <Page>
        <View>
          <Spread>
            <Title>{t(`names.setup.${setup}`)}</Title>
            <EmergencyButton />
          </Spread>
          <AppText variant="secondary" color="muted">
            {t('checks.notAnAnalysis')}
          </AppText>
        </View>
        <NarrowDown
          problem={problem}
          answers={answers}
          onChange={setAnswers}
          firstGuess={<FirstAid symptoms={problem.symptoms} setup={setup} />}
        />
      </Page>
    </Screen>
  );
}
