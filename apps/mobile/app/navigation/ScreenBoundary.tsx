import { Component, type ReactNode } from 'react';
import { LoadFailure } from '@/components/molecules/LoadFailure/LoadFailure';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';

/** Keeps one screen's failure from taking the rest of the app with it. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <ScreenFrame>
        <LoadFailure onRetry={() => this.setState({ hasFailed: false })} />
      </ScreenFrame>
    );
  }
}
