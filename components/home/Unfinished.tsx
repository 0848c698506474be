import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-static/icons/trash-2.svg';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {Analysis} from '../../models/analysis';
import {modes} from '../../models/enums';
import type {RootState} from '../../store';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectDraft, selectUnsavedResult} from '../../store/selectors';
import {discardAnalysis} from '../../store/workflows';
import {corners, space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText, Heading} from '../generic/AppText';
import {ConfirmSheet} from '../generic/ConfirmSheet';
import {IconButton} from '../generic/IconButton';
import {Section} from '../generic/Page';
import {Photo} from '../generic/Photo';
import {showSaveFailure} from '../generic/toasts';
import {Touchable} from '../generic/Touchable';

function selectUnfinished(state: RootState): Analysis[] {
  return modes
    .flatMap(mode => {
      const draft = selectDraft(state, mode);
      // A pending analysis is about to replace the older result, even under an open form.
      return draft?.status === 'pending'
        ? [draft]
        : [draft, selectUnsavedResult(state, mode)];
    })
    .filter(analysis => analysis !== undefined)
    .filter(analysis => analysis.photoUris.length > 0);
}

/** Drafts and unsaved results, to continue or discard. */
export function Unfinished(): ReactElement | null {
  const {t} = useTranslation();
  const unfinished = useAppSelector(selectUnfinished, shallowEqual);
  if (unfinished.length === 0) {
    return null;
  }
  return (
    <Section>
      <Heading>{t('home.unfinished')}</Heading>
      {unfinished.map(analysis => (
        <UnfinishedRow key={analysis.id} analysis={analysis} />
      ))}
    </Section>
  );
}

function UnfinishedRow({analysis}: {analysis: Analysis}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [confirming, setConfirming] = useState(false);
  const {id, mode, status, photoUris} = analysis;
  const words = {
    kind: t(`names.kind.${mode}`),
    status: t(`home.status.${status}`),
  };

  function resume(): void {
    if (status === 'draft') {
      navigation.navigate('Capture', {mode});
    } else {
      navigation.navigate('Result', {analysisId: id});
    }
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('home.resume', words)}
        onPress={resume}
        style={styles.resume}>
        <Photo name={photoUris[0]} style={styles.thumbnail} />
        <View style={styles.words}>
          <AppText variant="control">{words.kind}</AppText>
          <AppText variant="caption" color="muted">
            {words.status}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon={Trash}
        color="muted"
        label={t('home.discardThis', words)}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmSheet
          title={t('home.discardTitle')}
          message={t('home.discardMessage')}
          confirmLabel={t('home.discard')}
          cancelLabel={t('home.keep')}
          onConfirm={() => dispatch(discardAnalysis(id)).catch(showSaveFailure)}
          onClose={() => setConfirming(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corners.panel,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  resume: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    padding: space.small,
  },
  thumbnail: {width: 56, height: 44, borderRadius: corners.picture},
  words: {flex: 1},
}));
