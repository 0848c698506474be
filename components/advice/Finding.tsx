import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {GuideId} from '../../models/guide';
import {Label, Title} from '../generic/AppText';
import {GuideLink} from './GuideLink';
import {Steps} from './Steps';

interface Props {
  label: string;
  title: string;
  summary?: ReactNode;
  fixes: string[];
  guideId: GuideId | null;
}

/** What is wrong with a fire, and what to do about it. */
export function Finding({
  label,
  title,
  summary,
  fixes,
  guideId,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <View>
        <Label color="muted">{label}</Label>
        <Title>{title}</Title>
      </View>
      {summary}
      <View>
        <Steps steps={fixes} />
        <GuideLink guideId={guideId} label={t('advice.causeGuide')} />
      </View>
    </>
  );
}
