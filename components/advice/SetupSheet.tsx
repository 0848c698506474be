import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {knownSetups, type KnownSetup, type SetupType} from '../../models/enums';
import {ChoiceSheet} from '../generic/ChoiceSheet';

interface Props {
  selected?: SetupType;
  onChoose: (setup: KnownSetup) => void;
  onClose: () => void;
}

export function SetupSheet({selected, ...handlers}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ChoiceSheet
      title={t('advice.whichSetup')}
      choices={knownSetups.map(value => ({
        value,
        label: t(`names.setup.${value}`),
        detail: t(`advice.setupSigns.${value}`),
      }))}
      selected={selected === 'unknown' ? undefined : selected}
      {...handlers}
    />
  );
}
