import type { FastifyInstance } from 'fastify';

export interface SecuritySettings {
  publicUrl: string;
  /** Where the browser app sends its crash reports. */
  reportsOrigin?: string;
}

/** For the browser app. Customer pages replace it with a stricter one. */
function appPolicy(reportsOrigin = ''): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    // React Native for Web writes its style sheets at run time.
    "style-src 'self' 'unsafe-inline'",
    "font-src 'self'",
    "manifest-src 'self'",
    "img-src 'self' blob: data:",
    "media-src 'self' blob:",
    `connect-src 'self' blob: data: ${reportsOrigin}`.trim(),
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function addSecurityHeaders(http: FastifyInstance, settings: SecuritySettings): void {
  const isHttps = settings.publicUrl.startsWith('https:');
  const headers = {
    'content-security-policy': appPolicy(settings.reportsOrigin),
    'permissions-policy': 'camera=(self), geolocation=(self), microphone=()',
    'referrer-policy': 'strict-origin',
    'x-content-type-options': 'nosniff',
    ...(isHttps && {
      'cross-origin-opener-policy': 'same-origin-allow-popups',
      'strict-transport-security': 'max-age=31536000',
    }),
  };
  http.addHook('onRequest', (request, reply, done) => {
    void reply.headers(headers).header('x-request-id', request.id);
    done();
  });
}
