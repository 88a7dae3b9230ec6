import type { Session, SessionService } from './sessionService';

/**
 * Calls `start` for each sign-in, and again when its role is chosen. `signal` aborts synchronously
 * when that sign-in ends, so nothing of one account runs under the token of the next.
 */
export function followSession(
  sessionService: Pick<SessionService, 'getSession' | 'onSessionChange'>,
  start: (session: Session, signal: AbortSignal) => void,
): void {
  let current: Session | null = null;
  let controller = new AbortController();

  function handleChange(next: Session | null): void {
    if (next?.accessToken === current?.accessToken && next?.user.role === current?.user.role)
      return;
    controller.abort();
    controller = new AbortController();
    current = next;
    if (next) start(next, controller.signal);
  }

  sessionService.onSessionChange(handleChange);
  handleChange(sessionService.getSession());
}
