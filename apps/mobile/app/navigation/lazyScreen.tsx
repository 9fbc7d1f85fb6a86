import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { LoadFailure } from '@/components/molecules/LoadFailure/LoadFailure';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { SkeletonRows } from '@/components/molecules/SkeletonRows/SkeletonRows';

// Each screen has props of its own, which the stack's params already type.
export type AnyScreen = ComponentType<any>;

interface Code {
  load: () => Promise<AnyScreen>;
  loaded?: AnyScreen;
}

const codes: Code[] = [];

const fetchCode = async (code: Code): Promise<AnyScreen> => (code.loaded ??= await code.load());

// `React.lazy` would hold the skeleton for 300 ms even with the code at hand, and never retry a download.
function Deferred({ code, screenProps }: { code: Code; screenProps: object }): ReactNode {
  const [{ Screen, hasFailed }, setState] = useState<{ Screen?: AnyScreen; hasFailed?: boolean }>({
    Screen: code.loaded,
  });
  useEffect(() => {
    if (Screen || hasFailed) return;
    fetchCode(code).then(
      (loaded) => setState({ Screen: loaded }),
      (error) => {
        console.error(error);
        setState({ hasFailed: true });
      },
    );
  }, [code, Screen, hasFailed]);

  if (Screen) return <Screen {...screenProps} />;
  return (
    <ScreenFrame>{hasFailed ? <LoadFailure onRetry={() => setState({})} /> : <SkeletonRows />}</ScreenFrame>
  );
}

/** A screen that the web build leaves out of its first load. */
export function lazyScreen<Name extends string>(
  load: () => Promise<Record<NoInfer<Name>, AnyScreen>>,
  name: Name,
): AnyScreen {
  const code: Code = { load: async () => (await load())[name] };
  codes.push(code);
  return function LazyScreen(props: object): ReactNode {
    return <Deferred code={code} screenProps={props} />;
  };
}

/** Fetches the rest while the network is there, so that they open at once and offline. */
export const preloadScreens = (): Promise<unknown> => Promise.allSettled(codes.map(fetchCode));
