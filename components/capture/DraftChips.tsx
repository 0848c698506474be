import X from 'lucide-static/icons/x.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Draft} from '../../models/analysis';
import {knownFuels, symptomTypes, type Mode} from '../../models/enums';
import {useAppDispatch} from '../../store/hooks';
import {editDraft} from '../../store/workflows';
import {space} from '../../stylesheets/spacing';
import {Label} from '../generic/AppText';
import {Chip, ChipRow} from '../generic/Chip';

interface Props {
  mode: Mode;
  draft: Draft | undefined;
}

/** What the user can add to the photos: symptoms, fuels, and a hint from an earlier fire. */
export function DraftChips({mode, draft}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const hintedMethod = draft?.hints && t(`names.method.${draft.hints.method}`);

  function edit(changes: Parameters<typeof editDraft>[1]): void {
    dispatch(editDraft(mode, changes));
  }

  return (
    <>
      {hintedMethod && (
        <ChipRow>
          <Chip
            role="button"
            selected={false}
            trailingIcon={X}
            label={t('capture.hint', {method: hintedMethod})}
            spokenLabel={t('capture.removeHint', {method: hintedMethod})}
            onPress={() => edit({hints: null})}
          />
        </ChipRow>
      )}
      {mode === 'diagnose' && (
        <Picker
          label={t('capture.symptoms')}
          values={symptomTypes}
          nameOf={symptom => t(`names.symptom.${symptom}`)}
          picked={draft?.symptoms ?? []}
          onChange={symptoms => edit({symptoms})}
        />
      )}
      <Picker
        label={t('capture.fuels')}
        values={knownFuels}
        nameOf={fuel => t(`names.fuel.${fuel}`)}
        picked={draft?.userFuels ?? []}
        onChange={userFuels => edit({userFuels})}
      />
    </>
  );
}

interface PickerProps<Value> {
  label: string;
  values: readonly Value[];
  nameOf: (value: Value) => string;
  picked: Value[];
  onChange: (picked: Value[]) => void;
}

function Picker<Value extends string>({
  label,
  values,
  nameOf,
  picked,
  onChange,
}: PickerProps<Value>): ReactElement {
  function toggle(value: Value): void {
    onChange(
      picked.includes(value)
        ? picked.filter(other => other !== value)
        : [...picked, value],
    );
  }

  return (
    <>
      <Label style={styles.label}>{label}</Label>
      <ChipRow>
        {values.map(value => (
          <Chip
            key={value}
            role="checkbox"
            label={nameOf(value)}
            selected={picked.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  label: {paddingHorizontal: space.page, paddingTop: space.tight},
});
