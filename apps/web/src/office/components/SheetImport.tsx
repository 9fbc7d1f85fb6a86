import type { Call, CallReply } from '@loyalty/contract/call';
import { type ImportReply, MAX_SHEET_BYTES, type SheetError } from '@loyalty/contract/sheets';
import { useMutation } from '@tanstack/react-query';
import { FileSpreadsheet } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { type Input, isRefusal, send } from '@/api/client';
import { reloadAll } from '@/api/hooks';
import { useLanguage } from '@/lib/i18n';
import { useFormat } from '@/lib/useFormat';
import { useSheetsText } from '@/locales/sheets';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Skeleton } from '@/ui/Loaded';
import { ErrorNotice, Notice } from '@/ui/Notice';
import { PickFileButton } from './FileButtons';
import { LongTable } from './LongTable';
import { Tiles } from './Tiles';

type Reply<C extends Call> = CallReply<C> & ImportReply;

interface Props<C extends Call> {
  /** Takes `sheetUpload` and `importQuery`, and answers with `importReply`. */
  call: C;
  /** What the sheet must hold. */
  help: ReactNode;
  /** More about a dry run than its counts. */
  preview?: (reply: Reply<C>) => ReactNode;
}

async function upload<C extends Call>(call: C, file: Blob, dryRun: boolean): Promise<Reply<C>> {
  try {
    return (await send(call, { file, query: { dryRun: String(dryRun) } } as unknown as Input<C>)) as Reply<C>;
  } catch (error) {
    if (isRefusal(error, 'SHEET_REFUSED')) return error.body as unknown as Reply<C>;
    throw error;
  }
}

function SheetErrors({ errors }: { errors: SheetError[] }): ReactNode {
  const t = useSheetsText();
  const language = useLanguage();
  return (
    <LongTable
      label={t('errors')}
      rows={errors.map((error, index) => ({ ...error, index }))}
      rowKey={({ index }) => index}
      empty=""
      columns={[
        { heading: t('row'), kind: 'number', cell: ({ row }) => row },
        { heading: t('column'), cell: ({ heading, column }) => heading ?? column },
        { heading: t('cause'), cell: (error) => (language === 'ja' ? error.messageJa : error.message) },
      ]}
    />
  );
}

function Counts({ reply }: { reply: ImportReply }): ReactNode {
  const t = useSheetsText();
  const format = useFormat();
  const counts = { ...reply, errors: reply.errors.length };
  const names = ['created', 'updated', 'unchanged', 'errors'] as const;
  return <Tiles tiles={names.map((name) => [t(name), format.number(counts[name])])} />;
}

/** Choose a sheet, see what it would do, then import it. */
export function SheetImport<C extends Call>({ call, help, preview }: Props<C>): ReactNode {
  const t = useSheetsText();
  const [picked, setPicked] = useState<File | null>(null);
  const checking = useMutation({
    async mutationFn(file: File) {
      // A copy, so that what is imported is what was previewed, even if the file is saved again meanwhile.
      const copy = new Blob([await file.arrayBuffer()], { type: 'application/octet-stream' });
      return { copy, reply: await upload(call, copy, true) };
    },
  });
  const importing = useMutation({
    mutationFn: (copy: Blob) => upload(call, copy, false),
    onSettled: () => void reloadAll(),
  });

  function pick(file: File): void {
    setPicked(file);
    importing.reset();
    if (file.size > MAX_SHEET_BYTES) checking.reset();
    else checking.mutate(file);
  }

  const checked = checking.data;
  const reply = importing.data ?? checked?.reply;
  const isRefused = Boolean(reply?.errors.length);
  const canImport =
    checked && !importing.data && !isRefused && checked.reply.created + checked.reply.updated > 0;

  return (
    <>
      <Card title={picked?.name ?? t('choose')} icon={FileSpreadsheet}>
        {!reply && <div className="flex flex-col gap-2 text-sm text-label">{help}</div>}
        {!reply && <p className="text-sm text-quiet">{t('limits')}</p>}
        {picked && picked.size > MAX_SHEET_BYTES && <Notice tone="red">{t('tooLarge')}</Notice>}
        <ErrorNotice error={checking.error ?? importing.error} />
        {isRefused && <Notice tone="red">{t('refused')}</Notice>}
        {importing.data && !isRefused && <Notice tone="green">{t('imported')}</Notice>}
        {reply && !importing.data && !isRefused && (
          <Notice tone="blue">{t(canImport ? 'ready' : 'nothingToDo')}</Notice>
        )}
        {reply && reply.ignoredColumns.length > 0 && (
          <Notice tone="amber">{t('ignored', { columns: reply.ignoredColumns.join(', ') })}</Notice>
        )}
        <div className="flex flex-wrap gap-2">
          <PickFileButton
            accept=".csv,.tsv,.txt,.xlsx"
            variant={reply ? 'outline' : 'solid'}
            busy={checking.isPending}
            onPick={pick}
          >
            {t(picked ? 'chooseAgain' : 'choose')}
          </PickFileButton>
          {canImport && (
            <Button busy={importing.isPending} onClick={() => importing.mutate(checked.copy)}>
              {t('confirm')}
            </Button>
          )}
        </div>
      </Card>
      {checking.isPending && <Skeleton />}
      {reply && <Counts reply={reply} />}
      {reply && isRefused && <SheetErrors errors={reply.errors} />}
      {reply && !importing.data && preview?.(reply)}
    </>
  );
}
