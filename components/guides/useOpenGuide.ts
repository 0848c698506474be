import {StackActions, useNavigation} from '@react-navigation/native';
import type {GuideId} from '../../models/guide';

/** Opens a guide on top of the current screen, so that Back retraces the links followed. */
export function useOpenGuide(): (guideId: GuideId) => void {
  const navigation = useNavigation();
  return guideId =>
    navigation.dispatch(StackActions.push('Article', {guideId}));
}
