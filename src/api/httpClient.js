import axios from 'axios';
import { MAX_REPLY_MEGABYTES, REQUEST_TIMEOUT } from '@/config/syncLimits';
import { safeOrigin } from './origins.mjs';
import ProviderError from './ProviderError';

const MAX_REPLY_BYTES = MAX_REPLY_MEGABYTES * 1024 * 1024;

const tooLarge = provider =>
  new ProviderError(
    provider,
    'failed',
    `sent a reply of more than ${MAX_REPLY_MEGABYTES} MB`,
  );

function describeFailure(provider, error) {
  if (error.message.includes('maxContentLength')) {
    return tooLarge(provider);
  }
  if (axios.isCancel(error) || !error.response) {
    return ProviderError.offline(provider);
  }
  return error.response.status < 300
    ? ProviderError.unreadable(provider)
    : ProviderError.fromStatus(provider, error.response.status);
}

function parseReply(provider, text) {
  if (text.length > MAX_REPLY_BYTES) {
    throw tooLarge(provider);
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
  timeout = REQUEST_TIMEOUT,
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
    const stop = () => request.abort();
    const deadline = setTimeout(stop, timeout);
    let oversized = false;
    signal.addEventListener('abort', stop);
    if (signal.aborted) {
      stop();
    }
    try {
      return await client.get(path, {
        params: query,
        signal: request.signal,
        onDownloadProgress: ({ loaded }) => {
          oversized = loaded > MAX_REPLY_BYTES;
          if (oversized) {
            stop();
          }
        },
      });
    } catch (error) {
      throw oversized ? tooLarge(provider) : error;
    } finally {
      clearTimeout(deadline);
      signal.removeEventListener('abort', stop);
    }
  };
}
