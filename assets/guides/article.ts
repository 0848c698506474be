import type {FC} from 'react';
import type {SvgProps} from 'react-native-svg';
import type {Guide} from '../../models/guide';

export interface Article extends Guide {
  /** One line, shown under the title in a list. */
  summary: string;
  icon: FC<SvgProps>;
  /** The organizations that its facts come from. */
  sources: string;
}
