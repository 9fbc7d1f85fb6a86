import type { Call } from '@loyalty/contract/call';
import { useMutation } from '@tanstack/react-query';
import { Download, Upload } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { download, type Input } from '@/api/client';
import { useErrorText } from '@/locales/refusals';
import { Button, type ButtonVariant } from '@/ui/Button';
import { toast } from '@/ui/Toast';

interface DownloadProps<C extends Call> {
  call: C;
  input: Input<C>;
  fileName: string;
  children: ReactNode;
}

export function DownloadButton<C extends Call>({
  call,
  input,
  fileName,
  children,
}: DownloadProps<C>): ReactNode {
  const errorText = useErrorText();
  const fetching = useMutation({
    mutationFn: () => download(call, input, fileName),
    onError: (error) => toast(errorText(error), 'failure'),
  });
  return (
    <Button variant="outline" icon={Download} busy={fetching.isPending} onClick={() => fetching.mutate()}>
      {children}
    </Button>
  );
}

interface PickProps {
  accept: string;
  onPick: (file: File) => void;
  variant?: ButtonVariant;
  busy?: boolean;
  children: ReactNode;
}

export function PickFileButton({ accept, onPick, variant = 'outline', ...button }: PickProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button {...button} variant={variant} icon={Upload} onClick={() => input.current?.click()} />
      <input
        ref={input}
        type="file"
        hidden
        accept={accept}
        onChange={({ target }) => {
          const file = target.files?.[0];
          // Emptied, so that picking the same file again after mending it counts as a change.
          target.value = '';
          if (file) onPick(file);
        }}
      />
    </>
  );
}
