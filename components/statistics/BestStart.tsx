import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {fuelsOnHand} from '../../models/analysis';
import {
  bestStart,
  STARTS_TO_JUDGE,
  type MethodRecord,
} from '../../models/whatWorked';
import {AppText, Heading, Label} from '../generic/AppText';
import {ButtonRow} from '../generic/Button';
import {fuelList} from '../generic/fuelList';
import {Panel} from '../generic/Panel';
import {ReuseButton} from '../generic/ReuseButton';
import {Stars} from '../generic/Stars';

export function BestStart({records}: {records: MethodRecord[]}): ReactElement {
  const {t} = useTranslation();
  const best = bestStart(records);

  if (!best?.example) {
    const hasEnough = records.some(({starts}) => starts >= STARTS_TO_JUDGE);
    return (
      <Panel>
        <Heading>
          {t(hasEnough ? 'whatWorked.noWinner' : 'whatWorked.tooFew')}
        </Heading>
        <AppText variant="secondary">
          {t('whatWorked.needed', {number: STARTS_TO_JUDGE})}
        </AppText>
      </Panel>
    );
  }

  const {firstTries, starts, example} = best;
  const {entry, analysis} = example;
  const fuels = fuelsOnHand(analysis);
  return (
    <Panel>
      <Label>{t('whatWorked.best')}</Label>
      <Heading>{t(`names.method.${best.method}`)}</Heading>
      {fuels.length > 0 && <AppText>{fuelList(fuels)}</AppText>}
      <AppText variant="secondary">
        {t('whatWorked.record', {firstTries, starts})}
      </AppText>
      {entry.rating !== null && <Stars rating={entry.rating} size={17} />}
      <ButtonRow>
        <ReuseButton analysis={analysis} />
      </ButtonRow>
    </Panel>
  );
}
