import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';
import type { Wording } from '@/lib/i18n';

export const MENU_GROUPS = ['groupBranches', 'groupLoyalty', 'groupContent', 'groupAdmin'] as const;

export interface ConsolePage {
  /** Under /office. The page also gets every path below it, and may route those itself. */
  path: string;
  title: Wording;
  icon: LucideIcon;
  group: (typeof MENU_GROUPS)[number];
  /** Shown to a branch sign-in as well as to head office. */
  forBranches?: true;
  component: ComponentType;
}
