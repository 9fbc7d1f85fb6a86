import type { Total } from '@loyalty/contract/office/redemptions';
import { getReport, type Report } from '@loyalty/contract/office/report';
import { ChartBar, Dices, JapaneseYen } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useCall } from '@/api/hooks';
import { useFormat } from '@/lib/useFormat';
import { useRedemptionsText } from '@/locales/redemptions';
import { useVoucherText } from '@/locales/vouchers';
import { Card } from '@/ui/Card';
import { Details } from '@/ui/Details';
import { Loaded } from '@/ui/Loaded';
import { Toolbar } from '../components/filters';
import { Page } from '../components/Page';
import type { ConsolePage } from '../consolePage';
import { lastDays, PeriodFilter } from './PeriodFilter';

interface BarProps {
  label: string;
  figure: string;
  /** From 0 to 1. */
  share: number;
  fill?: string;
}

/** The figure is written out, so the bar itself is only a picture of it. */
function Bar({ label, figure, share, fill = 'bg-accent-mid' }: BarProps): ReactNode {
  return (
    <div className="flex flex-col gap-1 text-sm">
      <p className="flex flex-wrap justify-between gap-x-3">
        <span className="text-label">{label}</span>{' '}
        <span className="font-semibold tabular-nums">{figure}</span>
      </p>
      <div className="h-2.5 rounded-pill bg-divider [print-color-adjust:exact]">
        <div className={`h-full rounded-pill ${fill}`} style={{ width: `${share * 100}%` }} />
      </div>
    </div>
  );
}

function Money({ issued, issuedBySource, redeemed, outstanding }: Report): ReactNode {
  const t = useRedemptionsText();
  const shared = useVoucherText();
  const format = useFormat();
  const longest = Math.max(1, issued.yen, redeemed.yen, outstanding.yen);
  const figureOf = ({ count, yen }: Total): string =>
    `${format.yen(yen)} · ${shared('vouchers', { count, number: format.number(count) })}`;
  const barOf = (total: Total): Omit<BarProps, 'label'> => ({
    figure: figureOf(total),
    share: total.yen / longest,
  });
  return (
    <Card title={t('money')} icon={JapaneseYen}>
      <Bar label={t('issued')} {...barOf(issued)} />
      <Bar label={t('redeemed')} fill="bg-dot-on" {...barOf(redeemed)} />
      <Bar
        label={t('outstanding', { time: format.time(outstanding.asOf) })}
        fill="bg-accent-disabled"
        {...barOf(outstanding)}
      />
      <p className="text-xs text-quiet">{t('outstandingNote')}</p>
      <h3 className="mt-3 text-sm font-bold">{t('bySource')}</h3>
      <Details rows={issuedBySource.map((total) => [shared(total.source), figureOf(total)])} />
    </Card>
  );
}

function Tiers({ tiers }: Report): ReactNode {
  const t = useRedemptionsText();
  const shared = useVoucherText();
  const format = useFormat();
  const allPlays = tiers.reduce((sum, { plays }) => sum + plays, 0);
  return (
    <Card title={t('tiers')} icon={Dices}>
      {tiers.map(({ tier, plays, statedPercent }) => (
        <div key={tier} className="flex flex-wrap gap-x-2 border-b border-divider pb-3">
          <h3 className="w-14 text-sm font-bold">{shared('tier', { tier })}</h3>
          <div className="flex grow basis-32 flex-col gap-1">
            <Bar
              label={t('observed', { plays: format.number(plays) })}
              figure={allPlays ? `${((plays / allPlays) * 100).toFixed(1)}%` : '—'}
              share={plays / Math.max(1, allPlays)}
            />
            <Bar
              label={t('stated')}
              figure={`${statedPercent}%`}
              share={statedPercent / 100}
              fill="bg-accent-disabled"
            />
          </div>
        </div>
      ))}
      <p className="text-xs text-quiet">{t('plays', { plays: format.number(allPlays) })}</p>
    </Card>
  );
}

function ReportPage(): ReactNode {
  const t = useRedemptionsText();
  const [period, setPeriod] = useState(() => lastDays(30));
  const query = useCall(getReport, { query: period });
  return (
    <Page title={t('report')} lead={t('businessDays')}>
      <Toolbar>
        <PeriodFilter period={period} onChange={setPeriod} />
      </Toolbar>
      <Loaded query={query} skeletonRows={8}>
        {(report) => (
          <div className="grid grid-cols-fit-wide gap-4">
            <Money {...report} />
            <Tiers {...report} />
          </div>
        )}
      </Loaded>
    </Page>
  );
}

export const reportPage: ConsolePage = {
  path: '/report',
  title: { ja: 'レポート', en: 'Report' },
  icon: ChartBar,
  group: 'groupLoyalty',
  component: ReportPage,
};
