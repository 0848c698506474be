import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {fuelsOnHand, type CompleteAnalysis} from '../../models/analysis';
import {useAppDispatch} from '../../store/hooks';
import {reuseSetup} from '../../store/workflows';
import {Button} from './Button';

/** "Use this setup again", for a ButtonRow. */
export function ReuseButton({
  analysis,
}: {
  analysis: CompleteAnalysis;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function reuse(): void {
    dispatch(
      reuseSetup({fuels: fuelsOnHand(analysis), method: analysis.method}),
    );
    navigation.navigate('Capture', {mode: 'setup'});
  }

  return <Button fill label={t('entry.reuse')} onPress={reuse} />;
}
