import { plainDigits } from '@loyalty/rules/text';
import { Phone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useBookingText } from '@/locales/booking';
import { buttonClass } from '@/ui/Button';

export function CallButton({ phone }: { phone: string | null }): ReactNode {
  const t = useBookingText();
  if (!phone) return null;
  return (
    <a href={`tel:${plainDigits(phone)}`} className={buttonClass('outline')}>
      <Phone size={18} className="shrink-0" />
      {t('call', { phone })}
    </a>
  );
}
