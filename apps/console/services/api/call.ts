// Every request goes through here: it adds the session, and notices a lost server or an ended session.
import { callEndpoint, RefusedCall, type Caller } from '@traffic/contract/client';
import i18next from 'i18next';
import { useConnection } from '@/stores/connection';
import { serverNow, useSession } from '@/stores/session';
import { forgetSession } from '../session';

const PATIENCE_MS = 20_000;
const FILE_PATIENCE_MS = 10 * 60_000;

export const call: Caller = async (declared, input, options = {}) => {
  const { serverUrl, token } = useSession.getState();
  const request = new AbortController();
  const abort = () => request.abort();
  const movesFile = declared.upload || (declared.download && declared.topic !== 'map');
  const deadline = setTimeout(abort, movesFile ? FILE_PATIENCE_MS : PATIENCE_MS);
  options.signal?.addEventListener('abort', abort);
  try {
    const connection = { serverUrl, token, language: i18next.language };
    const output = await callEndpoint(connection, declared, input, { ...options, signal: request.signal });
    useConnection.setState({ serverAnswers: true, updatedAt: serverNow() });
    return output;
  } catch (error) {
    const refused = error instanceof RefusedCall;
    if (!options.signal?.aborted) useConnection.setState({ serverAnswers: refused });
    const sessionEnded = refused && error.status === 401 && declared.access !== 'public';
    if (sessionEnded && token === useSession.getState().token) await forgetSession({ expired: true });
    throw error;
  } finally {
    clearTimeout(deadline);
    options.signal?.removeEventListener('abort', abort);
  }
};

/** What to tell the user about a call that failed. */
export const failureMessage = (error: unknown): string =>
  error instanceof RefusedCall ? error.message : i18next.t('unreachable');
