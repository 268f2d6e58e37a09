import type { RequestHandler } from 'express';
import helmet from 'helmet';

const self = "'self'";

const directives = {
  defaultSrc: [self],
  // SQLite, the charts and the barcode reader are WebAssembly.
  scriptSrc: [self, "'wasm-unsafe-eval'"],
  workerSrc: [self, 'blob:'],
  // react-native-web writes its styles at run time.
  styleSrc: [self, "'unsafe-inline'"],
  // Picked files and opened attachments are blobs.
  connectSrc: [self, 'blob:', 'data:'],
  imgSrc: [self, 'blob:', 'data:'],
  mediaSrc: [self, 'blob:'],
  frameSrc: ['blob:'],
  objectSrc: ['blob:'],
  baseUri: ["'none'"],
  formAction: [self],
  frameAncestors: ["'none'"],
};

export function securityHeaders({ https }: { https: boolean }): RequestHandler {
  return helmet({
    contentSecurityPolicy: { useDefaults: false, directives },
    // Google's sign-in window reports back through `window.opener`.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: https,
    xFrameOptions: { action: 'deny' },
  });
}
