import './zodSettings';
import '../styles.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { queryClient } from '@/api/hooks';
import { Toaster } from '@/ui/Toast';

export function mount(page: ReactNode): void {
  createRoot(document.getElementById('root')!).render(
    <StrictMode>
      <QueryClientProvider client={queryClient}>
        {page}
        <Toaster />
      </QueryClientProvider>
    </StrictMode>,
  );
}
