import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-static/icons/book-open.svg';
import type {ReactElement} from 'react';
import type {GuideId} from '../../models/guide';
import {LinkButton} from '../generic/LinkButton';

interface Props {
  guideId: GuideId | null;
  label: string;
}

export function GuideLink({guideId, label}: Props): ReactElement | null {
  const navigation = useNavigation();
  return (
    guideId && (
      <LinkButton
        icon={BookOpen}
        label={label}
        onPress={() => navigation.navigate('Article', {guideId})}
      />
    )
  );
}
