import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../../stylesheets/spacing';

type ScrollTo = (part: View | null) => void;

const ScrollToContext = createContext<ScrollTo>(() => {});

interface PageProps {
  children: ReactNode;
  /** Runs edge to edge, above the page's margins. */
  top?: ReactNode;
}

/** A screen's scrolling content. */
export function Page({top, children}: PageProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const scrollTo = useCallback((part: View | null): void => {
    if (part && content.current) {
      part.measureLayout(content.current, (_x, y) =>
        scroller.current?.scrollTo({y: y - space.page, animated: false}),
      );
    }
  }, []);

  return (
    <ScrollToContext value={scrollTo}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View ref={content}>
          {top}
          <View style={styles.page}>{children}</View>
        </View>
      </ScrollView>
    </ScrollToContext>
  );
}

/** Brings a part of the surrounding Page to the top of the screen. */
export function useScrollTo(): ScrollTo {
  return useContext(ScrollToContext);
}

interface SectionProps {
  children: ReactNode;
  ref?: Ref<View>;
}

/** Parts of a page that belong together, such as a heading and its list. */
export function Section(props: SectionProps): ReactElement {
  return <View style={styles.section} {...props} />;
}

/** Lets rows that bring their own margins reach the screen's edges. */
export function EdgeToEdge({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.edgeToEdge}>{children}</View>;
}

const styles = StyleSheet.create({
  page: {gap: space.page, padding: space.page},
  section: {gap: space.medium},
  edgeToEdge: {marginHorizontal: -space.page},
});
