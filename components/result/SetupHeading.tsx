import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {CompleteAnalysis} from '../../models/analysis';
import {corners, space} from '../../stylesheets/spacing';
import {Reading} from '../advice/Reading';
import {Heading, Title} from '../generic/AppText';
import {LinkButton} from '../generic/LinkButton';
import {Photo} from '../generic/Photo';
import {Touchable} from '../generic/Touchable';

interface Props {
  analysis: CompleteAnalysis;
  /** Flags take the top of the page, so the photo moves down here. */
  withThumbnail: boolean;
  /** Undefined once the analysis is saved: it is then a record. */
  onChange: (() => void) | undefined;
}

export function SetupHeading({
  analysis,
  withThumbnail,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const {photoUris, setupType, subject} = analysis;
  const isGas = setupType === 'unknown' && subject === 'gas_or_electric';
  const Name = withThumbnail ? Heading : Title;
  return (
    <View style={styles.row}>
      {withThumbnail && (
        <Touchable
          aria-label={t('common.openPhoto', {
            number: 1,
            total: photoUris.length,
          })}
          onPress={() => navigation.navigate('Photos', {photoUris, index: 0})}>
          <Photo name={photoUris[0]} style={styles.thumbnail} />
        </Touchable>
      )}
      <View style={[styles.words, {minWidth: Math.min(130 * fontScale, 260)}]}>
        <Name>
          {t(isGas ? 'result.gasOrElectric' : `names.setup.${setupType}`)}
        </Name>
        <Reading analysis={analysis} />
      </View>
      {onChange && (
        <LinkButton
          label={t('result.change')}
          spokenLabel={t('result.changeSetup')}
          onPress={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.medium,
  },
  thumbnail: {width: 84, height: 64, borderRadius: corners.picture},
  words: {flex: 1},
});
