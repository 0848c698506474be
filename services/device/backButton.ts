import {BackHandler} from 'react-native';
import type {BackButton} from '..';

export const backButton: BackButton = {
  intercept: onPress => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
