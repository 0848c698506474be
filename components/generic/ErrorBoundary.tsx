import {t} from 'i18next';
import {Component, type ReactNode} from 'react';
import {Problem} from './Problem';

interface State {
  failed: boolean;
}

/** Mounting the children afresh after an error starts navigation again at Home. */
export class ErrorBoundary extends Component<{children: ReactNode}, State> {
  state: State = {failed: false};

  static getDerivedStateFromError(): State {
    return {failed: true};
  }

  render(): ReactNode {
    if (!this.state.failed) {
      return this.props.children;
    }
    return (
      <Problem
        message={t('failures.render')}
        actionLabel={t('failures.backToHome')}
        onAction={() => this.setState({failed: false})}
      />
    );
  }
}
