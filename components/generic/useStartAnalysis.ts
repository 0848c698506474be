import {useNavigation} from '@react-navigation/native';
import type {Mode} from '../../models/enums';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectDraft} from '../../store/selectors';
import {clearChoices} from '../../store/workflows';

/** Opens Capture, or the mode's analysis if one is under way. */
export function useStartAnalysis(mode: Mode): () => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectDraft(state, mode));

  return (): void => {
    if (draft?.status === 'pending') {
      navigation.navigate('Result', {analysisId: draft.id});
      return;
    }
    // Chips that were ticked and then left without a photo were about another fire.
    if (draft?.photoUris.length === 0) {
      dispatch(clearChoices(mode));
    }
    navigation.navigate('Capture', {mode});
  };
}
