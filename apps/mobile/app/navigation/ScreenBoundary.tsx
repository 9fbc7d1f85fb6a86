import { Component, Suspense, type ReactNode } from 'react';
import { LoadFailure } from '@/components/molecules/LoadFailure/LoadFailure';
import { SkeletonRows } from '@/components/molecules/SkeletonRows/SkeletonRows';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { isWeb } from '@/lib/env';

/** Keeps one screen's failure, or its wait for code, from taking the rest of the app with it. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  // React remembers a failed download of a screen's code, so the web page has to load again.
  retry = (): void => (isWeb ? location.reload() : this.setState({ hasFailed: false }));

  render(): ReactNode {
    const frame = (content: ReactNode): ReactNode => <ScreenFrame>{content}</ScreenFrame>;
    if (this.state.hasFailed) return frame(<LoadFailure onRetry={this.retry} />);
    return <Suspense fallback={frame(<SkeletonRows />)}>{this.props.children}</Suspense>;
  }
}
