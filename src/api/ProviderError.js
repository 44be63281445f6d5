import { HOUR, MINUTE } from '@/config/constants';

function inWords(wait) {
  if (wait >= 2 * HOUR) {
    return `${Math.ceil(wait / HOUR)} hours`;
  }
  return wait > MINUTE ? `${Math.ceil(wait / MINUTE)} minutes` : 'a minute';
}

/**
 * `kind` is offline, unauthorized, rate-limited or failed. It never has a
 * cause: the HTTP client's errors carry the request, and with it the key.
 *
 * `facts` may hold the HTTP `status`, `retryAfter` in ms, `timedOut`, and
 * `overloaded` when asking for less at once may help.
 */
export default class ProviderError extends Error {
  constructor(provider, kind, detail, facts) {
    super(`${provider} ${detail}.`);
    Object.assign(this, { name: 'ProviderError', kind, ...facts });
  }

  static offline(provider) {
    return new ProviderError(provider, 'offline', 'could not be reached');
  }

  static timeout(provider) {
    return new ProviderError(provider, 'offline', 'did not answer in time', {
      timedOut: true,
      overloaded: true,
    });
  }

  static rateLimited(provider, retryAfter = 0) {
    return new ProviderError(
      provider,
      'rate-limited',
      `is limiting requests. Try again in ${inWords(retryAfter)}`,
      { status: 429, retryAfter },
    );
  }

  static fromStatus(provider, status, retryAfter) {
    if (status === 429) {
      return ProviderError.rateLimited(provider, retryAfter);
    }
    const [kind, detail] = [401, 402, 403].includes(status)
      ? ['unauthorized', `refused the key (${status})`]
      : ['failed', `answered with error ${status}`];
    return new ProviderError(provider, kind, detail, {
      status,
      overloaded: status >= 500 || status === 408,
    });
  }

  static unreadable(provider) {
    return new ProviderError(
      provider,
      'failed',
      'sent a reply that could not be read. A Wi-Fi login page may be in the way',
    );
  }
}
