import { LOOPBACK_HOST } from './network';

export const DEVELOPMENT_PORTS = { api: 8000, smtp: 8025, identityProvider: 8090 };
export const DEVELOPMENT_API_URL = `http://${LOOPBACK_HOST}:${DEVELOPMENT_PORTS.api}`;
