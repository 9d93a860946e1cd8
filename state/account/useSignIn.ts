// A login or a registration in flight, which may stop to ask about the last user's unsent messages.
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ConfirmLoss, Loss } from './createSession';

export interface LossQuestion extends Loss {
  answer(confirmed: boolean): void;
}

export interface SignInAttempt<Input> {
  begin(input: Input): void;
  busy: boolean;
  error: unknown;
  question: LossQuestion | null;
}

export function useSignIn<Input>(
  signIn: (input: Input, confirmLoss: ConfirmLoss) => Promise<void>,
): SignInAttempt<Input> {
  const [question, setQuestion] = useState<LossQuestion | null>(null);
  const confirmLoss: ConfirmLoss = (loss) =>
    new Promise<boolean>((answer) => setQuestion({ ...loss, answer })).finally(() => setQuestion(null));
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => signIn(input, confirmLoss),
    // The input holds the password.
    gcTime: 0,
  });
  return { begin: (input) => !isPending && mutate(input), busy: isPending, error, question };
}
