import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText, Label} from '../generic/AppText';
import {Spread} from '../generic/Spread';

export interface Cell {
  words: string;
  /** Shown in place of the words, which are still compared and spoken. */
  picture?: ReactElement;
}

interface Props {
  label: string;
  first: Cell;
  second: Cell;
}

export function ComparedRow({label, first, second}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const differs = first.words !== second.words;
  const spoken = {label, first: first.words, second: second.words};
  return (
    <View
      accessible
      aria-label={t(
        differs ? 'compare.spokenDifference' : 'compare.spokenMatch',
        spoken,
      )}
      style={[styles.row, differs && styles.differing]}>
      <Spread>
        <Label color={differs ? 'caution' : 'accent'}>{label}</Label>
        {differs && (
          <AppText variant="caption" color="caution">
            {t('compare.differs')}
          </AppText>
        )}
      </Spread>
      <View style={styles.cells}>
        <View style={styles.cell}>
          {first.picture ?? <AppText>{first.words}</AppText>}
        </View>
        <View style={styles.cell}>
          {second.picture ?? <AppText>{second.words}</AppText>}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    gap: 2,
    paddingHorizontal: space.page,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  differing: {backgroundColor: palette.cautionGround},
  cells: {flexDirection: 'row', gap: space.medium},
  cell: {flex: 1},
}));
