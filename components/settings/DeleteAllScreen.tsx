import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../store/hooks';
import {deleteAllData} from '../../store/workflows';
import {AppText, Title} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Page} from '../generic/Page';
import {Screen} from '../generic/Screen';
import {TextField} from '../generic/TextField';
import {showToast} from '../generic/toasts';
import type {ScreenProps} from '../routes';

export function DeleteAllScreen({
  navigation,
}: ScreenProps<'DeleteAll'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const word = t('settings.deleteWord');
  const isConfirmed = typed.replace(/\s/g, '').toUpperCase() === word;

  async function deleteEverything(): Promise<void> {
    setIsDeleting(true);
    try {
      await dispatch(deleteAllData());
      showToast('success', t('settings.deleted'));
      navigation.reset({routes: [{name: 'Tabs'}]});
    } catch {
      showToast('error', t('settings.deleteFailed'));
      setIsDeleting(false);
    }
  }

  return (
    <Screen
      footer={
        <Button
          kind="danger"
          label={t('settings.deleteEverything')}
          disabled={!isConfirmed}
          busy={isDeleting}
          onPress={deleteEverything}
        />
      }>
      <Page>
        <Title>{t('settings.deleteAll')}</Title>
        <AppText>{t('settings.deleteWarning')}</AppText>
        <TextField
          label={t('settings.typeToConfirm', {word})}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Page>
    </Screen>
  );
}
