import TriangleAlert from 'lucide-static/icons/triangle-alert.svg';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Markdown, {
  hasParents,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';
import {diagramAt, guideAt} from '../../assets/guides';
import {inUnits} from '../../models/units';
import {useAppSelector} from '../../store/hooks';
import {selectUnits} from '../../store/selectors';
import {space} from '../../stylesheets/spacing';
import {usePalette} from '../../stylesheets/theme';
import {fonts} from '../../stylesheets/typography';
import {Diagram} from '../advice/Diagram';
import {Steps} from '../advice/Steps';
import {AppText, Heading} from '../generic/AppText';
import {Notice} from '../generic/Notice';
import {useOpenGuide} from './useOpenGuide';

export function ArticleBody({markdown}: {markdown: string}): ReactElement {
  const units = useAppSelector(selectUnits);
  return <Markdown rules={rules}>{inUnits(markdown, units)}</Markdown>;
}

const contentOnly = (_: ASTNode, children: ReactNode[]): ReactNode => children;

// The library's own `image`, `link` and `blocklink` fetch or open URLs, so all three are replaced.
const rules: RenderRules = {
  body: ({key}, children) => (
    <View key={key} style={styles.body}>
      {children}
    </View>
  ),
  heading2: node => (
    <Heading key={node.key} style={styles.heading}>
      {wordsOf(node)}
    </Heading>
  ),
  paragraph: contentOnly,
  textgroup: ({key}, children, parents) =>
    hasParents(parents, 'blockquote') ? (
      children
    ) : (
      <AppText key={key} style={styles.words}>
        {children}
      </AppText>
    ),
  text: ({content}) => content,
  strong: ({key}, children) => (
    <Text key={key} style={styles.strong}>
      {children}
    </Text>
  ),
  blockquote: ({key}, children) => (
    <Notice key={key} tone="caution" icon={TriangleAlert}>
      {children}
    </Notice>
  ),
  ordered_list: node => (
    <Steps key={node.key} steps={node.children.map(wordsOf)} />
  ),
  bullet_list: ({key}, children) => (
    <View key={key} role="list" style={styles.list}>
      {children}
    </View>
  ),
  list_item: ({key}, children) => (
    <View key={key} role="listitem" style={styles.item}>
      <AppText aria-hidden color="accent">
        •
      </AppText>
      {children}
    </View>
  ),
  image: ({key, attributes}) => (
    <InlineDiagram key={key} path={attributes.src} />
  ),
  link: ({key, attributes}, children) => (
    <InlineLink key={key} path={attributes.href}>
      {children}
    </InlineLink>
  ),
  blocklink: contentOnly,
};

function wordsOf(node: ASTNode): string {
  return node.type === 'text'
    ? node.content
    : node.children.map(wordsOf).join('');
}

function InlineDiagram({path}: {path: string}): ReactNode {
  const units = useAppSelector(selectUnits);
  const id = diagramAt(path);
  return id && <Diagram id={id} units={units} />;
}

interface InlineLinkProps {
  path: string;
  children: ReactNode;
}

function InlineLink({path, children}: InlineLinkProps): ReactNode {
  const palette = usePalette();
  const openGuide = useOpenGuide();
  const id = guideAt(path);
  if (!id) {
    return children;
  }
  return (
    <Text
      role="link"
      style={[styles.link, {color: palette.accent}]}
      onPress={() => openGuide(id)}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  body: {gap: space.medium},
  heading: {marginTop: space.medium},
  words: {flexShrink: 1},
  strong: {fontFamily: fonts.strong},
  list: {gap: space.small},
  item: {flexDirection: 'row', gap: space.small},
  link: {textDecorationLine: 'underline'},
});
