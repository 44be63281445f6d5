import axios from 'axios';
import { SECOND } from '@/config/constants';
import {
  LONGEST_RETRY_AFTER,
  MAX_REPLY_MEGABYTES,
  MAX_REPLY_VALUES,
  SILENCE_TIMEOUT,
  TOTAL_TIMEOUT,
} from '@/config/syncLimits';
import { safeOrigin } from './origins.mjs';
import ProviderError from './ProviderError';

const MAX_REPLY_BYTES = MAX_REPLY_MEGABYTES * 1024 * 1024;

const tooLarge = provider =>
  new ProviderError(
    provider,
    'failed',
    `sent a reply of more than ${MAX_REPLY_MEGABYTES} MB`,
  );

/** The header holds seconds, or a date by the server's own clock. */
function retryAfterOf({ 'retry-after': value, date }) {
  const wait = /^\d+$/.test(value)
    ? value * SECOND
    : Date.parse(value) - (Date.parse(date) || Date.now());
  return wait > 0 ? Math.min(wait, LONGEST_RETRY_AFTER) : 0;
}

function describeFailure(provider, error) {
  if (/maxContentLength/.test(error.message)) {
    return tooLarge(provider);
  }
  if (axios.isCancel(error) || !error.response) {
    return ProviderError.offline(provider);
  }
  const { status, headers } = error.response;
  return status < 300
    ? ProviderError.unreadable(provider)
    : ProviderError.fromStatus(provider, status, retryAfterOf(headers));
}

// Millions of tiny values fit in a reply, and take many times its size once parsed.
function hasTooManyValues(text) {
  const opensValue = /[,[{]/g;
  let values = 0;
  while (values <= MAX_REPLY_VALUES && opensValue.test(text)) {
    values++;
  }
  return values > MAX_REPLY_VALUES;
}

function parseReply(provider, text) {
  if (text.length > MAX_REPLY_BYTES) {
    throw tooLarge(provider);
  }
  // In JSON that can be read, each value takes at least two characters.
  if (text.length > 2 * MAX_REPLY_VALUES && hasTooManyValues(text)) {
    throw new ProviderError(
      provider,
      'failed',
      'sent a reply of more than a million values',
    );
  }
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the reply, which can echo the key.
    throw ProviderError.unreadable(provider);
  }
}

/** The app's one way out: a function that GETs JSON from one origin. */
export function createJsonGetter({
  provider,
  origin,
  headers,
  params,
  signal,
  timeouts: { silence = SILENCE_TIMEOUT, total = TOTAL_TIMEOUT } = {},
}) {
  const client = axios.create({
    baseURL: safeOrigin(origin),
    allowAbsoluteUrls: false,
    headers,
    params,
    responseType: 'text',
    maxContentLength: MAX_REPLY_BYTES,
    maxRedirects: 0,
    proxy: false,
    withCredentials: false,
  });
  client.interceptors.response.use(
    reply => parseReply(provider, reply.data),
    error => Promise.reject(describeFailure(provider, error)),
  );

  // axios alone would let a reply trickle in for ever on Node, and grow
  // without bound on a phone, so the request is stopped from here.
  return async (path, query) => {
    const request = new AbortController();
    let reason = null;
    const stop = () => request.abort();
    const stopFor = failure => () => {
      reason ??= failure(provider);
      stop();
    };
    const timeOut = stopFor(ProviderError.timeout);
    const deadline = setTimeout(timeOut, total);
    let quiet = setTimeout(timeOut, silence);
    let isOver = false;
    signal.addEventListener('abort', stop);
    if (signal.aborted) {
      stop();
    }
    try {
      return await client.get(path, {
        params: query,
        signal: request.signal,
        onDownloadProgress({ loaded }) {
          clearTimeout(quiet);
          if (loaded > MAX_REPLY_BYTES) {
            stopFor(tooLarge)();
          } else if (!isOver) {
            quiet = setTimeout(timeOut, silence);
          }
        },
      });
    } catch (error) {
      throw reason ?? error;
    } finally {
      isOver = true;
      clearTimeout(deadline);
      clearTimeout(quiet);
      signal.removeEventListener('abort', stop);
    }
  };
}
