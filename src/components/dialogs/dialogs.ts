import { createStore } from 'zustand/vanilla';

import { ERROR_HELP, toBootpinError } from '@/base/errors';

export interface Question {
  title: string;
  text?: string;
  /** Lines that name what will change. */
  items?: readonly string[];
  confirmLabel: string;
  /** Null leaves only the confirm button. */
  cancelLabel?: string | null;
  danger?: boolean;
  /** A third way: it declines the question, then acts. */
  detour?: { label: string; onPress: () => void };
  /** Asks for a line of text too. */
  field?: { label: string; initial: string };
}

export interface OpenQuestion extends Question {
  id: number;
  /** Takes the text typed (empty without a field), or null if declined. */
  answer(text: string | null): void;
}

interface DialogState {
  questions: readonly OpenQuestion[];
  toast: { text: string } | null;
}

export const dialogStore = createStore<DialogState>(() => ({ questions: [], toast: null }));

let lastId = 0;

export function ask(question: Question): Promise<string | null> {
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      id: ++lastId,
      answer(text) {
        dialogStore.setState(({ questions }) => ({
          questions: questions.filter((other) => other !== open),
        }));
        resolve(text);
      },
    };
    dialogStore.setState(({ questions }) => ({ questions: [...questions, open] }));
  });
}

export async function confirm(question: Omit<Question, 'field'>): Promise<boolean> {
  return (await ask(question)) !== null;
}

/** Resolves with a trimmed name that is not empty, or null if the user backs out. */
export function askName(title: string, initial: string): Promise<string | null> {
  return ask({ title, confirmLabel: 'Save', field: { label: 'Name', initial } });
}

export function toast(text: string): void {
  dialogStore.setState({ toast: { text } });
}

/** Runs what a tap asked for and shows the user why, if it fails. Resolves true on success. */
export async function attempt(work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (thrown) {
    const { code, message } = toBootpinError(thrown);
    const { title, steps } = ERROR_HELP[code];
    if (code !== 'CANCELLED') {
      void ask({ title, text: message, items: steps, confirmLabel: 'OK', cancelLabel: null });
    }
    return false;
  }
}
