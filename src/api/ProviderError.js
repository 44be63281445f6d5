/**
 * `kind` is offline, unauthorized, rate-limited or failed. It never has a
 * cause: the HTTP client's errors carry the request, and with it the key.
 */
export default class ProviderError extends Error {
  constructor(provider, kind, detail) {
    super(`${provider} ${detail}.`);
    this.name = 'ProviderError';
    this.kind = kind;
  }

  static offline(provider) {
    return new ProviderError(provider, 'offline', 'could not be reached');
  }

  static fromStatus(provider, status) {
    if ([401, 402, 403].includes(status)) {
      return new ProviderError(
        provider,
        'unauthorized',
        `refused the key (${status})`,
      );
    }
    return status === 429
      ? new ProviderError(
          provider,
          'rate-limited',
          'is limiting requests. Try again in a few minutes',
        )
      : new ProviderError(provider, 'failed', `answered with error ${status}`);
  }

  static unreadable(provider) {
    return new ProviderError(
      provider,
      'failed',
      'sent a reply that could not be read. A Wi-Fi login page may be in the way',
    );
  }
}
