import { usePreventRemove } from '@react-navigation/native';

import { confirm, type Question } from '@/components/dialogs/dialogs';

import { useNav } from './useNav';

/** While `active`, Back and every other way out of the screen ask first. */
export function useLeaveGuard(active: boolean, question: Question, onLeave?: () => void): void {
  const nav = useNav();
  usePreventRemove(active, async ({ data }) => {
    if (!(await confirm({ danger: true, ...question }))) return;
    onLeave?.();
    nav.dispatch(data.action);
  });
}
