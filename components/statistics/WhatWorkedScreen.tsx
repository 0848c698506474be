import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {queryLog, wholeLog} from '../../models/logQuery';
import {firesByMonth, methodRecords, setupsUsed} from '../../models/whatWorked';
import {useAppSelector} from '../../store/hooks';
import {selectFires} from '../../store/selectors';
import {Title} from '../generic/AppText';
import {Chip, ChipRow} from '../generic/Chip';
import {EdgeToEdge, Page, Section} from '../generic/Page';
import {Screen} from '../generic/Screen';
import {BestStart} from './BestStart';
import {MethodBars} from './MethodBars';
import {MonthBars} from './MonthBars';

export function WhatWorkedScreen(): ReactElement {
  const {t} = useTranslation();
  const log = useAppSelector(selectFires);
  const setups = setupsUsed(log);
  const [setup, setSetup] = useState(setups[0]);
  const fires = setup ? queryLog(log, {...wholeLog, setup}) : [];
  const records = methodRecords(fires);

  return (
    <Screen>
      <Page>
        <Section>
          <View>
            <Title>{t('whatWorked.title')}</Title>
            <EdgeToEdge>
              <ChipRow>
                {setups.map(option => (
                  <Chip
                    key={option}
                    role="radio"
                    label={t(`names.setup.${option}`)}
                    selected={option === setup}
                    onPress={() => setSetup(option)}
                  />
                ))}
              </ChipRow>
            </EdgeToEdge>
          </View>
          <BestStart records={records} />
        </Section>
        {records.length > 0 && <MethodBars records={records} />}
        <MonthBars months={firesByMonth(fires)} />
      </Page>
    </Screen>
  );
}
