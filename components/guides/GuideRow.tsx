import type {ReactElement} from 'react';
import {articles} from '../../assets/guides';
import type {GuideMatch} from '../../models/guideSearch';
import {AppText} from '../generic/AppText';
import {ListRow} from '../generic/ListRow';
import {useOpenGuide} from './useOpenGuide';

export function GuideRow({id, passage}: GuideMatch): ReactElement {
  const openGuide = useOpenGuide();
  const {icon, title, summary} = articles[id];
  const markedPassage = passage?.map(({text, isMatch}, index) =>
    isMatch ? (
      <AppText key={index} variant="label">{`${text} `}</AppText>
    ) : (
      `${text} `
    ),
  );

  return (
    <ListRow
      icon={icon}
      title={title}
      detail={markedPassage ?? summary}
      onPress={() => openGuide(id)}
    />
  );
}
