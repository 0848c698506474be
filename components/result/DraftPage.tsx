import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Draft} from '../../models/analysis';
import {space} from '../../stylesheets/spacing';
import {Disclaimer} from '../advice/Disclaimer';
import {EmergencyButton} from '../advice/EmergencyButton';
import {FirstAid} from '../advice/FirstAid';
import {Page, Section} from '../generic/Page';
import {PhotoPager} from '../generic/PhotoPager';
import {Screen} from '../generic/Screen';

interface Props {
  draft: Draft;
  buttons: ReactNode;
  /** How the analysis stands. */
  children: ReactNode;
}

/** What a pending and a failed analysis share: the photos, first aid, and the way to Emergency. */
export function DraftPage({draft, buttons, children}: Props): ReactElement {
  const photos = (
    <View>
      <PhotoPager photoUris={draft.photoUris} />
      <View style={styles.emergency}>
        <EmergencyButton />
      </View>
    </View>
  );
  return (
    <Screen
      footer={
        <>
          <Disclaimer />
          {buttons}
        </>
      }>
      <Page top={photos}>
        <Section>{children}</Section>
        {draft.mode === 'diagnose' && (
          <FirstAid symptoms={draft.symptoms} setup={draft.userOverrideSetup} />
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  emergency: {position: 'absolute', top: space.tight, right: space.small},
});
