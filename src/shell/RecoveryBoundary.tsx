import { Component, type PropsWithChildren, type ReactNode } from 'react';
import RecoveryScreen from '../screens/RecoveryScreen';

interface State {
  hasFailed: boolean;
}

/** Catches a render error, so that the user can still get their data out. */
export default class RecoveryBoundary extends Component<PropsWithChildren, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <RecoveryScreen onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
