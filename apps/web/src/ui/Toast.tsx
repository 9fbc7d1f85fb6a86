import { CircleAlert, CircleCheck } from 'lucide-react';
import { type ReactNode, useEffect, useState } from 'react';

const SHOWN_MS = 4000;

interface Message {
  text: string;
  kind: 'success' | 'failure';
}

let show: ((message: Message) => void) | undefined;

export const toast = (text: string, kind: Message['kind'] = 'success'): void => show?.({ text, kind });

export function Toaster(): ReactNode {
  const [message, setMessage] = useState<Message | null>(null);
  useEffect(() => {
    show = setMessage;
    const timer = setTimeout(() => setMessage(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <div
      role="status"
      className="pointer-events-none fixed inset-x-4 top-4 z-50 flex justify-center print:hidden"
    >
      {message && (
        <p className="flex items-center gap-2 rounded-button border bg-tile px-4 py-3 text-sm font-medium shadow-lg">
          {message.kind === 'success' ? (
            <CircleCheck size={18} className="shrink-0 text-dot-on" />
          ) : (
            <CircleAlert size={18} className="shrink-0 text-danger" />
          )}
          {message.text}
        </p>
      )}
    </div>
  );
}
