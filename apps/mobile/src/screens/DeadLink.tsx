import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/atoms/EmptyState/EmptyState';
import { Button } from '@/components/ui/Button/Button';
import type { TabParams } from './routes';

interface Props {
  message: string;
  /** The tab that lists the others, and its button's label. */
  tab: keyof TabParams;
  label: string;
}

/** Stands where a link names something that is not there. */
export function DeadLink({ message, tab, label }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState message={message}>
      <Button
        variant="outline"
        label={label}
        onPress={() => navigation.navigate('Tabs', { screen: tab }, { pop: true })}
      />
    </EmptyState>
  );
}
