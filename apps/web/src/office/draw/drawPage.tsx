import { getOfficeDraw, listTemplates, setDrawPaused } from '@loyalty/contract/office/draw';
import { Gift, Pause, Play } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAction, useCall } from '@/api/hooks';
import { useFormat } from '@/lib/useFormat';
import { useDrawText } from '@/locales/draw';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { Page } from '../components/Page';
import { Tiles } from '../components/Tiles';
import type { ConsolePage } from '../consolePage';
import { Prizes } from './Prizes';
import { Templates } from './Templates';

function PauseButton({ paused }: { paused: boolean }): ReactNode {
  const t = useDrawText();
  const action = useAction(setDrawPaused);
  return (
    <Button
      variant={paused ? 'solid' : 'outline'}
      icon={paused ? Play : Pause}
      busy={action.isPending}
      onClick={() => action.mutate({ body: { paused: !paused } })}
    >
      {t(paused ? 'resume' : 'pause')}
    </Button>
  );
}

function Draw(): ReactNode {
  const t = useDrawText();
  const format = useFormat();
  const draw = useCall(getOfficeDraw, {});
  const templates = useCall(listTemplates, {});
  return (
    <Page
      title={t('title')}
      lead={t('lead')}
      actions={draw.data && <PauseButton paused={draw.data.paused} />}
    >
      <Loaded query={draw}>
        {({ paused, prizes, yenPerPlay, yenPerMonth }) => (
          <>
            {paused && <Notice tone="amber">{t('paused')}</Notice>}
            <Tiles
              tiles={[
                [t('perPlay'), format.yen(yenPerPlay)],
                [t('perMonth'), format.yen(yenPerMonth)],
              ]}
            />
            <p className="-mt-2 text-xs text-quiet">{t('costNote')}</p>
            <Prizes prizes={prizes} templates={templates.data?.items ?? []} />
          </>
        )}
      </Loaded>
      <Loaded query={templates}>{({ items }) => <Templates templates={items} />}</Loaded>
    </Page>
  );
}

export const drawPage: ConsolePage = {
  path: '/draw',
  title: { ja: '抽選とお食事券', en: 'Draw and vouchers' },
  icon: Gift,
  group: 'groupLoyalty',
  component: Draw,
};
