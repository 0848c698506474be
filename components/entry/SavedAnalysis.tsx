import {format} from 'date-fns/format';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CompleteAnalysis} from '../../models/analysis';
import {space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AdviceBody} from '../advice/AdviceBody';
import {LesserFlags} from '../advice/FlagNotice';
import {Reading} from '../advice/Reading';
import {AppText, Heading} from '../generic/AppText';

export function SavedAnalysis({
  analysis,
}: {
  analysis: CompleteAnalysis;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  // A saved analysis is a record: the questions can be tried again here, but it keeps what it found.
  const [answers, setAnswers] = useState(analysis.answers);
  const occasion = [
    t(`names.kind.${analysis.mode}`),
    format(analysis.createdAt, 'd MMM, p'),
    ...analysis.symptoms.map(symptom => t(`names.symptom.${symptom}`)),
  ];
  return (
    <>
      <View style={styles.heading}>
        <Heading>{t('entry.savedAnalysis')}</Heading>
        <AppText variant="secondary" color="muted">
          {occasion.join(' · ')}
        </AppText>
        <Reading analysis={analysis} />
      </View>
      <LesserFlags flags={analysis.safetyFlags} />
      <AdviceBody analysis={{...analysis, answers}} onAnswers={setAnswers} />
    </>
  );
}

const useStyles = themedStyles(palette => ({
  heading: {
    gap: 2,
    paddingTop: space.page,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
}));
