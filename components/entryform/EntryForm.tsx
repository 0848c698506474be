import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {CompleteAnalysis} from '../../models/analysis';
import {
  excessLength,
  firstInvalidText,
  lacksTitle,
  textLimits,
  type EntryText,
} from '../../models/entryRules';
import type {EntryFields} from '../../models/logEntry';
import {useAppSelector} from '../../store/hooks';
import {selectEntryOf, selectSettings} from '../../store/selectors';
import {Title} from '../generic/AppText';
import {Page, Section} from '../generic/Page';
import {Screen} from '../generic/Screen';
import {TextField} from '../generic/TextField';
import {FormExit} from './FormExit';
import {LocationField} from './LocationField';
import {newEntryFields} from './newEntryFields';
import {OutcomeField} from './OutcomeField';
import {PhotosField} from './PhotosField';
import {RatingField} from './RatingField';
import {SaveButtons} from './SaveButtons';
import {useLocation} from './useLocation';
import {usePhotoImport} from './usePhotoImport';
import {useSave} from './useSave';

export function EntryForm({
  analysis,
}: {
  analysis: CompleteAnalysis;
}): ReactElement {
  const {t} = useTranslation();
  const entry = useAppSelector(state => selectEntryOf(state, analysis.id));
  const {defaultLocation} = useAppSelector(selectSettings);
  // Both are as they were when the form opened, since saving changes the entry.
  const [isNew] = useState(!entry);
  const [opened] = useState<EntryFields>(
    () => entry ?? newEntryFields(analysis),
  );
  const [fields, setFields] = useState({...opened, ...analysis.heldForm});
  const [triedToSave, setTriedToSave] = useState(false);
  const location = useLocation(change);
  const photoImport = usePhotoImport(analysis.id, fields);
  const saving = useSave(analysis.id, fields, location);
  const inputs = {
    title: useRef<TextInput>(null),
    placeLabel: useRef<TextInput>(null),
    notes: useRef<TextInput>(null),
  };

  function change(changes: Partial<EntryFields>): void {
    setFields(current => ({...current, ...changes}));
  }

  function lengthError(name: EntryText): string | undefined {
    const excess = excessLength(fields, name);
    return excess > 0
      ? t('entryForm.tooLong', {excess, limit: textLimits[name]})
      : undefined;
  }

  function save(withLocation: boolean): void {
    setTriedToSave(true);
    const invalid = firstInvalidText(fields);
    if (invalid) {
      inputs[invalid].current?.focus();
    } else {
      saving.save(withLocation);
    }
  }

  return (
    <Screen
      footer={
        <SaveButtons
          offersLocation={
            isNew && defaultLocation && location.outcome === undefined
          }
          busy={
            saving.isSaving || photoImport.isImporting || location.isReading
          }
          onSave={save}
        />
      }>
      <Page>
        <Title>{t(isNew ? 'result.save' : 'entry.edit')}</Title>
        <TextField
          ref={inputs.title}
          label={t('entry.field.title')}
          value={fields.title}
          onChangeText={title => change({title})}
          error={
            triedToSave && lacksTitle(fields)
              ? t('entryForm.noTitle')
              : lengthError('title')
          }
          selectTextOnFocus={isNew && fields.title === opened.title}
          enterKeyHint="done"
        />
        <OutcomeField
          outcome={fields.outcome}
          onChange={outcome => change({outcome})}
        />
        <RatingField
          rating={fields.rating}
          onChange={rating => change({rating})}
        />
        <PhotosField
          names={fields.photoUris}
          photoImport={photoImport}
          onChange={photoUris => change({photoUris})}
        />
        <Section>
          <TextField
            ref={inputs.placeLabel}
            label={t('entry.field.placeLabel')}
            placeholder={t('entryForm.placeExample')}
            value={fields.placeLabel ?? ''}
            onChangeText={text => change({placeLabel: text || null})}
            error={lengthError('placeLabel')}
            enterKeyHint="done"
          />
          <LocationField
            fields={fields}
            location={location}
            onRemove={() => change({lat: null, lng: null})}
          />
        </Section>
        <TextField
          ref={inputs.notes}
          label={t('entry.field.notes')}
          placeholder={t('entryForm.notesExample')}
          value={fields.notes}
          onChangeText={notes => change({notes})}
          error={lengthError('notes')}
          multiline
        />
      </Page>
      <FormExit
        isNew={isNew}
        hasChanges={!shallowEqual(fields, opened)}
        savedEntryId={saving.savedEntryId}
      />
    </Screen>
  );
}
