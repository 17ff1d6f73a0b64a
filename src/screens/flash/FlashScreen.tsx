import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { StudioView } from '@/screens/studio/StudioView';

import { QuickFlashView } from './QuickFlashView';

export function FlashScreen(): ReactElement {
  const view = useStore(useRuntime().drafts, (drafts) => drafts.view);
  return view === 'quick' ? <QuickFlashView /> : <StudioView />;
}
