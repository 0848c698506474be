import X from 'lucide-static/icons/x.svg';
import {useState, type ReactElement} from 'react';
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

/** What the user can add to the photos: symptoms, fuels, and what an earlier fire passed on. */
export function DraftChips({mode, draft}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  function edit(changes: Parameters<typeof editDraft>[1]): void {
    dispatch(editDraft(mode, changes));
  }

  return (
    <>
      {draft?.hints && (
        <CarriedOver
          label={t('capture.hint', {
            method: t(`names.method.${draft.hints.method}`),
          })}
          onRemove={() => edit({hints: null})}
        />
      )}
      {draft?.userOverrideSetup && (
        <CarriedOver
          label={t('capture.confirmedSetup', {
            setup: t(`names.setup.${draft.userOverrideSetup}`),
          })}
          onRemove={() => edit({userOverrideSetup: null})}
        />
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

function CarriedOver({
  label,
  onRemove,
}: {
  label: string;
  onRemove: () => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <ChipRow>
      <Chip
        role="button"
        selected={false}
        trailingIcon={X}
        label={label}
        spokenLabel={t('capture.remove', {label})}
        onPress={onRemove}
      />
    </ChipRow>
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
  // What is already ticked goes first, so that it is not sent from out of view.
  const [order] = useState(() => [...new Set([...picked, ...values])]);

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
        {order.map(value => (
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
